import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { addDaysToDate, countDaysBetween, countMonthsBetween } from '@/lib/time/calendar';
import { getClockTime, getLocalDate, type LocalDate, type Timestamp } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';

interface DateLabels {
  /** Formats `date`, with its year unless that is the current year. */
  getDateLabel: (date: LocalDate, style: 'long' | 'medium' | 'short') => string;
  /** Returns "Today", "Yesterday" or the date. */
  getRelativeLabel: (date: LocalDate, style?: 'medium' | 'short') => string;
  getTimestampLabel: (timestamp: Timestamp) => string;
  /** Returns how long ago `date` is, such as "3 days ago". A later date is returned as a date. */
  getAgeLabel: (date: LocalDate) => string;
  /** Names the day that a button or message is about: "Save" becomes "Save for Jan 7". */
  appendDate: (text: string, date: LocalDate) => string;
  appendDateUnlessToday: (text: string, date: LocalDate) => string;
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

  function getAgeLabel(date: LocalDate): string {
    const dayCount = countDaysBetween(date, today);
    const monthCount = countMonthsBetween(date, today);
    if (dayCount < 2) return getRelativeLabel(date, 'short');
    if (monthCount < 2) return t('time.daysAgo', { count: dayCount });
    if (monthCount < 24) return t('time.monthsAgo', { count: monthCount });
    return t('time.yearsAgo', { count: Math.floor(monthCount / 12) });
  }

  const appendDate: DateLabels['appendDate'] = (text, date) =>
    t('time.forDate', { text, date: getDateLabel(date, 'short') });

  return {
    getAgeLabel,
    appendDate,
    appendDateUnlessToday: (text, date) => (date === today ? text : appendDate(text, date)),
    getDateLabel,
    getRelativeLabel,
    getTimestampLabel: (timestamp) =>
      t('time.dateAndTime', {
        date: getRelativeLabel(getLocalDate(timestamp)),
        time: formatTime(getClockTime(timestamp)),
      }),
  };
}
