import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { PRO_FEATURES, type ProFeature } from '@/lib/pro/features';
import { useIsPro } from '@/stores/settingsStore';
import { spacing } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { ThemedText } from '../ui/ThemedText';
import { FeatureList } from './FeatureList';
import { FeaturePreview } from './FeaturePreview';
import { PurchaseActions } from './PurchaseActions';

/** `feature` is the one that the user came for. */
export function PaywallScreen({ feature }: { feature: ProFeature }): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const closeScreen = useCloseScreen();
  const isLargeText = useIsLargeText();
  useAnnouncement(isPro ? t('pro.unlocked') : undefined);

  const actions = isPro ? (
    <Button label={t('pro.continue')} onPress={closeScreen} />
  ) : (
    <PurchaseActions />
  );

  return (
    // A footer grows upwards, so a message above its buttons moves none of them.
    <Screen header={<ScreenHeader exit="close" />} footer={actions}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <ThemedText
            accessibilityRole="header"
            variant={isLargeText ? 'title' : 'headline'}
            align="center"
          >
            {t('pro.name')}
          </ThemedText>
          <ThemedText
            variant={isPro ? 'bodyStrong' : 'body'}
            color={isPro ? 'secondary' : 'textMuted'}
            align="center"
          >
            {t(isPro ? 'pro.unlocked' : 'pro.tagline')}
          </ThemedText>
        </View>
        <FeaturePreview feature={feature} />
        <FeatureList features={PRO_FEATURES.filter((other) => other !== feature)} />
        <ThemedText variant="secondary" color="textMuted" align="center">
          {t('pro.restoreNote')}
        </ThemedText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  heading: { alignItems: 'center', gap: 2 },
});
