import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';
import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';
import {
  hasEnabledReminder,
  REMINDER_KINDS,
  type ReminderSetting,
} from '@/lib/reminders/reminderSettings';
import type { ReminderKind } from '@/services/reminders';
import { useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';
import { guardLastTouch } from '@/stores/touchGuardStore';

import { Banner } from '../ui/Banner';
import { QuerySection } from '../ui/QuerySection';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { NoExercisesNote } from './NoExercisesNote';
import { NotificationPreview } from './NotificationPreview';
import { ReminderCard } from './ReminderCard';
import { ReminderTimes } from './ReminderTimes';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { reminders, logError } = useServices();
  const settings = useSettingsStore((state) => state.reminders);
  const saveSettings = useSaveSettings();
  const permission = useReminderPermission();
  const { runTask } = useExclusiveTask();
  // The denial is explained beside the switch that was pressed, and at the top until one is.
  const [pressedKind, setPressedKind] = useState<ReminderKind | null>(null);

  function saveSetting(kind: ReminderKind, changes: Partial<ReminderSetting>): void {
    const current = useSettingsStore.getState().reminders;
    saveSettings({
      reminders: { ...current, [kind]: { ...current[kind], ...changes } },
      reminderOfferClosed: true,
    });
  }

  async function enableReminder(kind: ReminderKind): Promise<void> {
    try {
      if (!permission.data) {
        await reminders.requestPermission(t('reminders.title'));
        await permission.refetch();
      }
      setPressedKind(kind);
      // Saved after a denial too, so that allowing notifications in the system's settings is enough.
      saveSetting(kind, { isEnabled: true });
    } catch (error) {
      logError('requestReminderPermission', error);
      showToast({ message: t('errors.actionFailed') });
    }
  }

  function toggleReminder(kind: ReminderKind, isEnabled: boolean): void {
    guardLastTouch();
    if (isEnabled) void runTask(() => enableReminder(kind));
    else saveSetting(kind, { isEnabled: false });
  }

  const denialBanner = permission.data === false && hasEnabledReminder(settings) && (
    <Banner
      type="status"
      message={t('reminders.denied')}
      action={{ label: t('reminders.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('reminders.title')} />}>
      <ScrollContent>
        {pressedKind === null && denialBanner}
        <QuerySection title={t('reminders.title')} result={permission}>
          {(hasPermission) =>
            REMINDER_KINDS.map((kind) => {
              const isOn = hasPermission && settings[kind].isEnabled;
              return (
                <ReminderCard
                  key={kind}
                  kind={kind}
                  isOn={isOn}
                  onToggle={(isEnabled) => toggleReminder(kind, isEnabled)}
                >
                  {isOn && (
                    <ReminderTimes
                      kind={kind}
                      times={settings[kind].times}
                      onChange={(times) => saveSetting(kind, { times })}
                    />
                  )}
                  {isOn && kind === 'exercises' && <NoExercisesNote />}
                  {pressedKind === kind && denialBanner}
                </ReminderCard>
              );
            })
          }
        </QuerySection>
        <NotificationPreview />
      </ScrollContent>
    </Screen>
  );
}
