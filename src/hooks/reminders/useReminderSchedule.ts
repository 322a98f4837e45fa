import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { loadReminders } from '@/lib/reminders/loadReminders';
import { getUtcOffset } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

import { useAppStateChange } from '../shell/useAppStateChange';

/** Lets the screen reload after a save first, and merges a run of changes into one update. */
const UPDATE_DELAY_MS = 500;

/** Keeps the phone's pending notifications in step with the settings, records, language and time. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettingsStore((state) => state.reminders);
  const today = useToday();
  const lastUpdate = useRef(Promise.resolve());
  const appliedJson = useRef<string>(null);
  const isFailureReported = useRef(false);

  async function applySchedule(): Promise<void> {
    const schedule = {
      reminders: await loadReminders(services, useSettingsStore.getState().reminders),
      text: { title: t('common.appName'), body: t('reminders.notification') },
      channelName: t('reminders.title'),
      utcOffset: getUtcOffset(services.clock.getNow()),
    };
    const json = JSON.stringify(schedule);
    if (json !== appliedJson.current) {
      // A failure can leave a part of either schedule.
      appliedJson.current = null;
      await services.reminders.replaceSchedule(schedule);
      appliedJson.current = json;
    }
    isFailureReported.current = false;
  }

  function reportFailure(error: unknown): void {
    services.logError('applyReminderSchedule', error);
    if (isFailureReported.current) return;
    isFailureReported.current = true;
    showToast({
      message: t('reminders.scheduleFailed'),
      action: { label: t('common.retry'), onPress: retryUpdate },
    });
  }

  function retryUpdate(): void {
    isFailureReported.current = false;
    enqueueUpdate();
  }

  function enqueueUpdate(): void {
    lastUpdate.current = lastUpdate.current.then(applySchedule).catch(reportFailure);
  }

  const enqueueLatestUpdate = useEffectEvent(enqueueUpdate);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => enqueueLatestUpdate(), UPDATE_DELAY_MS);
    }
    restartTimer();
    const unsubscribe = services.database.subscribe(restartTimer);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [services, settings, today, t]);

  useAppStateChange('active', enqueueUpdate);
  // No timer fires in the background, and a user often leaves straight after a save.
  useAppStateChange('background', enqueueUpdate);
}
