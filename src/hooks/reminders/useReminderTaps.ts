import { router, useNavigation } from 'expo-router';
import { usePreventRemoveContext, useRoute } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { getLocalDate, type LocalDate } from '@/lib/time/timestamp';
import type { ReminderTap } from '@/services/reminders';
import { selectDate, updateToday } from '@/stores/dateStore';
import { closeDialog } from '@/stores/dialogStore';
import { showToast } from '@/stores/toastStore';

/** Opens the screen of a tapped reminder. Call it in the diary's layout, behind the notices. */
export function useReminderTaps(): void {
  const { t } = useTranslation();
  const { clock, reminders } = useServices();
  const navigation = useNavigation();
  const diaryKey = useRoute().key;
  // An editor that prevents its own removal also prevents that of the navigator around it.
  const hasUnsavedChanges = usePreventRemoveContext().preventedRoutes[diaryKey]?.preventRemove;

  /** A summary that was opened from its draft has no `date` parameter, and may be of any date. */
  function isSummaryOpen(date: LocalDate): boolean {
    const diary = navigation.getState()?.routes.find(({ key }) => key === diaryKey);
    return (diary?.state?.routes ?? []).some(({ name, params = {} }) => {
      return name === 'summary' && (!('date' in params) || params.date === date);
    });
  }

  function openSummary(date: LocalDate): void {
    // Two editors of one day would share a draft, and the second to save would be refused.
    if (!isSummaryOpen(date)) router.push({ pathname: '/summary', params: { date } });
  }

  function openToday(today: LocalDate): void {
    selectDate(today);
    if (hasUnsavedChanges) return showToast({ message: t('reminders.editorOpen') });
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }

  const openTap = useEffectEvent(({ kind, date }: ReminderTap) => {
    // The tap can arrive before the resume that would move the date on.
    const now = clock.getNow();
    const today = getLocalDate(now);
    updateToday(now);
    closeDialog();
    Keyboard.dismiss();

    // Unlike navigate, push leaves an open editor of the same route as it is.
    if (kind === 'pain') router.push('/pain');
    // After travel to the west, the reminder's date can be later than today.
    else if (kind === 'summary') openSummary(date !== null && date < today ? date : today);
    else openToday(today);
  });

  useEffect(() => reminders.subscribeToTaps((tap) => openTap(tap)), [reminders]);
}
