import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MEDICINE_LOG } from '@/lib/medicines/medicineLog';

import { LogDetailScreen } from '../logs/LogDetailScreen';
import { LogItemHeading } from '../logs/LogItemHeading';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

export function MedicineDetailScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <LogDetailScreen kind={MEDICINE_LOG} editLabel={t('medicines.editTitle')}>
      {(medicine) => (
        <>
          <LogItemHeading item={medicine} detail={medicine.amount} />
          {medicine.note !== null && (
            <Surface title={t('common.note')}>
              <ThemedText>{medicine.note}</ThemedText>
            </Surface>
          )}
        </>
      )}
    </LogDetailScreen>
  );
}
