import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { radius, spacing } from '@/theme/metrics';

export function StepIndicator({ index, count }: { index: number; count: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('onboarding.step', { step: index + 1, total: count });
  useAnnouncement(index > 0 ? label : undefined);

  return (
    <View accessible accessibilityRole="image" aria-label={label} style={styles.row}>
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[
            styles.dot,
            dotIndex === index
              ? { width: 24, backgroundColor: colors.primary }
              : { width: 8, backgroundColor: colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, padding: spacing.md },
  dot: { height: 8, borderRadius: radius.pill },
});
