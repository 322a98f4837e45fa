import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { guardLastTouch } from '@/stores/touchGuardStore';
import { PINNED_MAX_FONT_SCALE, radius, spacing } from '@/theme/metrics';
import { getMaxFontScale } from '@/theme/typography';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

interface BannerProps {
  message: string;
  /** A `status` and an `error` are announced when they appear; `info` is part of the screen. */
  type?: 'info' | 'status' | 'error';
  action?: { label: string; onPress: () => void };
  /** For a message about a past attempt, which the user can close. */
  onDismiss?: () => void;
  /** For a footer, which does not scroll. It limits the text size. */
  isPinned?: boolean;
}

export function Banner({
  message,
  type = 'info',
  action,
  onDismiss,
  isPinned = false,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isError = type === 'error';
  useAnnouncement(type === 'info' ? undefined : message);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: isError ? colors.surfaceTinted : colors.secondaryTinted },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'information-circle-outline'}
        color={isError ? 'danger' : 'secondary'}
        size={20}
      />
      <View style={styles.content}>
        <ThemedText
          accessibilityRole={isError ? 'alert' : undefined}
          variant="secondary"
          maxFontSizeMultiplier={isPinned ? PINNED_MAX_FONT_SCALE : getMaxFontScale('secondary')}
        >
          {message}
        </ThemedText>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.dismiss')}
          onPress={() => {
            guardLastTouch();
            onDismiss();
          }}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  dismiss: { alignSelf: 'flex-start', margin: -spacing.md, marginLeft: -spacing.sm },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -spacing.sm },
});
