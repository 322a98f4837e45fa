import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { useRepeatGuard } from '@/hooks/ui/useRepeatGuard';
import { guardLastTouch } from '@/stores/touchGuardStore';
import { spacing } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/screen/Screen';
import { NoticeContent } from './NoticeContent';
import { StepIndicator } from './StepIndicator';
import { StepScrollView } from './StepScrollView';
import { WelcomeContent } from './WelcomeContent';

const STEPS = [
  { name: 'welcome', buttonKey: 'onboarding.continue' },
  { name: 'medical', buttonKey: 'onboarding.understand' },
  { name: 'storage', buttonKey: 'onboarding.start' },
] as const;

export function FirstLaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const saveSettings = useSaveSettings();
  // Each step's button is in the same position, so a double tap would accept a notice unread.
  const runThrottled = useRepeatGuard();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];

  // The steps share one route, from which Android's Back would leave the app.
  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function completeStep(): void {
    guardLastTouch();
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else saveSettings({ noticeAcceptedAt: clock.getNow() });
  }

  return (
    <Screen
      header={
        stepIndex > 0 && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => setStepIndex(stepIndex - 1)}
            style={styles.back}
          />
        )
      }
    >
      <StepScrollView key={step.name}>
        <View style={styles.step}>
          {step.name === 'welcome' ? <WelcomeContent /> : <NoticeContent type={step.name} />}
        </View>
        <StepIndicator index={stepIndex} count={STEPS.length} />
        {/* The button follows the text, so that a long notice is scrolled through first. */}
        <Button label={t(step.buttonKey)} onPress={() => runThrottled(completeStep)} />
      </StepScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', margin: spacing.xs },
  step: { flexGrow: 1, justifyContent: 'center' },
});
