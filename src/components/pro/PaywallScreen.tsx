import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { useIsPro } from '@/stores/settingsStore';
import { spacing } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { IconList } from '../ui/IconList';
import { PlumBranch } from '../ui/PlumBranch';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { ThemedText } from '../ui/ThemedText';
import { PurchaseActions } from './PurchaseActions';

const FEATURES = [
  { name: 'report', icon: 'calendar-outline' },
  { name: 'providers', icon: 'business-outline' },
  { name: 'photos', icon: 'images-outline' },
  { name: 'questions', icon: 'chatbubbles-outline' },
  { name: 'search', icon: 'search-outline' },
] as const;

export function PaywallScreen(): ReactNode {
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
    // With large text, pinned buttons and a message would leave no room for the features.
    <Screen header={<ScreenHeader exit="close" />} footer={!isLargeText && actions}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <PlumBranch width={112} />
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
        <IconList
          items={FEATURES.map(({ name, icon }) => ({ icon, text: t(`pro.features.${name}`) }))}
        />
        <ThemedText variant="secondary" color="textMuted" align="center">
          {t('pro.restoreNote')}
        </ThemedText>
        {isLargeText && actions}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.xs },
});
