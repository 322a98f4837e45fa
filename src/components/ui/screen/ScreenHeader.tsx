import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { IconButton } from '../IconButton';
import { ThemedText } from '../ThemedText';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for screens that slide up: editors, the calendar and the paywall. */
  exit?: 'back' | 'close';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, exit = 'back', trailing }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${exit}`)}
        onPress={closeScreen}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <ThemedText
            accessibilityRole="header"
            variant={isLargeText ? 'secondaryStrong' : 'heading'}
            align={isLargeText ? 'left' : 'center'}
          >
            {title}
          </ThemedText>
        )}
      </View>
      <View style={!isLargeText && styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TARGET_SIZE },
});
