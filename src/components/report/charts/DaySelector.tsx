import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { IndexSelector } from '../../ui/IndexSelector';
import type { DaySelection } from './createDaySelection';

interface DaySelectorProps extends PropsWithChildren {
  label: string;
  /** The selected day's values, in words. */
  valueText?: string;
  selection: DaySelection;
}

/** Makes a chart that has one column for each day select its days. */
export function DaySelector({
  label,
  valueText,
  selection,
  children,
}: DaySelectorProps): ReactNode {
  const { formatDate } = useLocale();

  return (
    <IndexSelector
      testID={`chart-${label}`}
      label={label}
      count={selection.days.length}
      index={selection.index}
      valueText={[formatDate(selection.day.date, 'long'), valueText].filter(Boolean).join(', ')}
      onChange={selection.onSelect}
      style={styles.selector}
    >
      {children}
    </IndexSelector>
  );
}

const styles = StyleSheet.create({
  selector: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
