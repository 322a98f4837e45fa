import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/lib/time/timestamp';
import { selectDate, useDateStore } from '@/stores/dateStore';
import { showToast } from '@/stores/toastStore';

import { useDateLabels } from '../time/useDateLabels';

function viewDate(date: LocalDate): void {
  selectDate(date);
  router.dismissTo('/');
}

/** Returns a function that confirms a record of `date`, with View when Today shows another day. */
export function useSavedToast(): (message: string, date: LocalDate) => void {
  const { t } = useTranslation();
  const { appendDate, appendDateUnlessToday } = useDateLabels();

  return (message, date) => {
    if (date === useDateStore.getState().selectedDate) {
      showToast({ message: appendDateUnlessToday(message, date) });
    } else {
      const action = { label: t('common.view'), onPress: () => viewDate(date) };
      showToast({ message: appendDate(message, date), action });
    }
  };
}
