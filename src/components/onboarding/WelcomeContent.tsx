import { LANGUAGES } from '@content/strings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { radius, spacing } from '@/theme/metrics';

import { PlumBranch } from '../ui/PlumBranch';
import { SegmentedButtons } from '../ui/SegmentedButtons';
import { ThemedText } from '../ui/ThemedText';

export function WelcomeContent(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { language } = useLocale();
  const saveSettings = useSaveSettings();
  const { height, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const diameter = Math.min(260, (height * 0.32) / fontScale);

  return (
    <View style={styles.content}>
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: colors.surfaceTinted },
        ]}
      >
        <PlumBranch width={diameter * 0.86} />
      </View>
      <View style={styles.text}>
        <ThemedText
          accessibilityRole="header"
          variant={isLargeText ? 'title' : 'headline'}
          align="center"
        >
          {t('common.appName')}
        </ThemedText>
        <ThemedText variant={isLargeText ? 'secondary' : 'lead'} color="textMuted" align="center">
          {t('onboarding.tagline')}
        </ThemedText>
      </View>
      <SegmentedButtons
        label={t('settings.language')}
        options={LANGUAGES}
        getLabel={(option) => t(`settings.languages.${option}`)}
        value={language}
        onChange={(option) => saveSettings({ language: option })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.sm },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { gap: spacing.md, marginBottom: spacing.sm },
});
