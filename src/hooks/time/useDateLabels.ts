import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { addDaysToDate } from '@/lib/time/calendar';
import { getClockTime, getLocalDate, type LocalDate, type Timestamp } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';

interface DateLabels {
  /** Formats `date`, with its year unless that is the current year. */
  getDateLabel: (date: LocalDate, style: 'long' | 'medium' | 'short') => string;
  /** Returns "Today", "Yesterday" or the date. */
  getRelativeLabel: (date: LocalDate, style?: 'medium' | 'short') => string;
  getTimestampLabel: (timestamp: Timestamp) => string;
}

export function useDateLabels(): DateLabels {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  const today = useToday();

  const getDateLabel: DateLabels['getDateLabel'] = (date, style) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : `${style}WithYear`);

  const getRelativeLabel: DateLabels['getRelativeLabel'] = (date, style = 'medium') => {
    if (date === today) return t('common.today');
    if (date === addDaysToDate(today, -1)) return t('common.yesterday');
    return getDateLabel(date, style);
  };

  return {
    getDateLabel,
    getRelativeLabel,
    getTimestampLabel: (timestamp) =>
      t('time.dateAndTime', {
        date: getRelativeLabel(getLocalDate(timestamp)),
        time: formatTime(getClockTime(timestamp)),
      }),
  };
}
