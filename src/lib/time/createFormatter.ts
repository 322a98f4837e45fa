import type { Language, Strings } from '@content/strings';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import type { TFunction } from 'i18next';

import { parseLocalDate } from './calendar';
import { type ClockTime, type LocalDate, parseClockTime } from './timestamp';

export type DateStyle = keyof Strings['dateFormats'];

export interface Formatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  formatTime(time: ClockTime): string;
  formatHour(hour: number): string;
  formatDuration(totalMinutes: number): string;
  formatInteger(value: number): string;
}

interface FormatterOptions {
  t: TFunction;
  language: Language;
  uses24HourClock: boolean;
}

export function createFormatter({ t, language, uses24HourClock }: FormatterOptions): Formatter {
  const locale = { en: enUS, ja }[language];
  const timePattern = t(uses24HourClock ? 'timeFormats.time24' : 'timeFormats.time12');
  const hourPattern = t(uses24HourClock ? 'timeFormats.hour24' : 'timeFormats.hour12');

  function formatClock(hour: number, minute: number, pattern: string): string {
    return format(new Date(2000, 0, 1, hour, minute), pattern, { locale });
  }

  return {
    formatDate: (date, style) =>
      format(parseLocalDate(date), t(`dateFormats.${style}`), { locale }),
    formatTime(time) {
      const { hour, minute } = parseClockTime(time);
      return formatClock(hour, minute, timePattern);
    },
    formatHour: (hour) => formatClock(hour, 0, hourPattern),
    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('units.minutes', { minutes });
      if (minutes === 0) return t('units.hours', { hours });
      return t('units.hoursAndMinutes', { hours, minutes });
    },
    // Both languages group thousands with a comma.
    formatInteger: (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ','),
  };
}
