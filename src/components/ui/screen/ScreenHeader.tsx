import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import { MIN_TARGET_SIZE, PINNED_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { DropdownTitle } from '../DropdownTitle';
import { IconButton } from '../IconButton';
import { ThemedText } from '../ThemedText';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for screens that slide up: editors, the calendar and the paywall. */
  exit?: 'back' | 'close';
  /** Makes the title a button that opens a choice, with the chosen `text` under it. */
  subtitle?: { text: string; actionLabel: string; onPress: () => void };
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exit = 'back',
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isVeryLargeText = useIsVeryLargeText();
  const align = isVeryLargeText ? 'left' : 'center';
  const heading = title !== undefined && (
    <ThemedText
      accessibilityRole="header"
      variant={isVeryLargeText ? 'secondaryStrong' : 'heading'}
      maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
      align={align}
    >
      {title}
    </ThemedText>
  );

  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${exit}`)}
        onPress={closeScreen}
      />
      <View style={styles.title}>
        {subtitle ? (
          <DropdownTitle
            aria-label={[title, subtitle.text, subtitle.actionLabel].join(', ')}
            subtitle={subtitle.text}
            align={align}
            onPress={subtitle.onPress}
          >
            {heading}
          </DropdownTitle>
        ) : (
          heading
        )}
      </View>
      <View style={!isVeryLargeText && styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TARGET_SIZE },
});
