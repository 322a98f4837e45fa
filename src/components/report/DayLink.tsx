import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/lib/time/timestamp';
import { selectDate } from '@/stores/dateStore';
import { spacing } from '@/theme/metrics';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface DayLinkProps extends PropsWithChildren {
  date: LocalDate;
  label: string;
}

/** A row that opens `date` on Today. */
export function DayLink({ date, label, children }: DayLinkProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        selectDate(date);
        router.navigate('/');
      }}
      style={styles.row}
    >
      <View style={styles.content}>{children}</View>
      <Icon name="chevron-forward" color="textMuted" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  content: { flex: 1 },
});
