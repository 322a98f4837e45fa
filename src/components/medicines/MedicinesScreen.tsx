import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MEDICINE_LOG } from '@/lib/medicines/medicineLog';
import type { Medicine } from '@/lib/medicines/medicines';

import type { LogItemFace } from '../logs/LogItemCard';
import { type LogFilter, LogItemList } from '../logs/LogItemList';
import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';

/** A medicine has no schedule, so no count is drawn as complete. */
function getFace({ amount }: Medicine): LogItemFace {
  return {
    thumbnail: <IconBadge icon="bandage-outline" size={48} />,
    details: amount ? [amount] : [],
    fullCount: Infinity,
  };
}

export function MedicinesScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LogFilter>('active');

  function addMedicine(): void {
    setFilter('active');
    router.navigate('/medicine/edit');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('medicines.title')} />}
      footer={<Button icon="add" label={t('medicines.add')} onPress={addMedicine} />}
    >
      <ScrollContent>
        <LogItemList
          kind={MEDICINE_LOG}
          stringGroup="medicines"
          filter={filter}
          onFilterChange={setFilter}
          getFace={getFace}
        />
      </ScrollContent>
    </Screen>
  );
}
