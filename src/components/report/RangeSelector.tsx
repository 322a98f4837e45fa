import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FREE_REPORT_DAY_COUNT, PRO_REPORT_DAY_COUNT } from '@/lib/report/report';
import { useIsPro } from '@/stores/settingsStore';
import { spacing } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { SegmentedButtons } from '../ui/SegmentedButtons';

interface RangeSelectorProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

export function RangeSelector({ dayCount, onChange }: RangeSelectorProps): ReactNode {
  const { t } = useTranslation();

  if (!useIsPro()) {
    return (
      <Button
        variant="text"
        icon="calendar-outline"
        label={t('report.longerRange')}
        onPress={() => router.navigate('/paywall')}
        style={styles.link}
      />
    );
  }
  return (
    <SegmentedButtons
      label={t('report.rangeLabel')}
      options={[FREE_REPORT_DAY_COUNT, PRO_REPORT_DAY_COUNT]}
      getLabel={(days) => t('units.period', { days })}
      value={dayCount}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
