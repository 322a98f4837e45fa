import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { radius, spacing } from '@/theme/metrics';

import { PlumBranch } from '../ui/PlumBranch';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

const ICON_SIZE = 44;

export function NotificationPreview(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.section}>
      <ThemedText
        accessibilityRole="header"
        variant="secondary"
        color="textMuted"
        style={styles.note}
      >
        {t('reminders.previewTitle')}
      </ThemedText>
      <Surface accessible style={styles.notification}>
        <Row>
          {!isLargeText && (
            <View style={[styles.icon, { backgroundColor: colors.surfaceTinted }]}>
              <PlumBranch width={ICON_SIZE - spacing.xs} />
            </View>
          )}
          <View style={styles.text}>
            <Row layout="spread">
              <ThemedText variant="bodyStrong">{t('common.appName')}</ThemedText>
              <ThemedText variant="caption" color="textMuted">
                {t('reminders.previewTime')}
              </ThemedText>
            </Row>
            <ThemedText variant="secondary" color="textMuted">
              {t('reminders.notification')}
            </ThemedText>
          </View>
        </Row>
      </Surface>
      <ThemedText variant="secondary" color="textMuted" style={styles.note}>
        {t('reminders.privacyNote')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
  notification: { paddingVertical: spacing.md },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: radius.smallBadge,
  },
  text: { flex: 1 },
});
