import type { Language, Strings } from '@content/strings';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import type { TFunction } from 'i18next';

import { parseLocalDate } from './calendar';
import { type ClockTime, type LocalDate, parseClockTime } from './timestamp';

const LOCALES = { en: enUS, ja };

type DateStyle = keyof Strings['dateFormats'];

export interface Formatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  formatTime(time: ClockTime): string;
  formatHour(hour: number): string;
  formatDuration(totalMinutes: number): string;
  formatInteger(value: number): string;
}

export function createFormatter(
  t: TFunction,
  language: Language,
  uses24HourClock: boolean,
): Formatter {
  const options = { locale: LOCALES[language] };

  function formatClock(style: 'time' | 'hour', hour: number, minute: number): string {
    // Every clock time exists on this date, which has no DST transition.
    const date = new Date(2001, 0, 1, hour, minute);
    return format(date, t(`timeFormats.${style}${uses24HourClock ? 24 : 12}`), options);
  }

  return {
    formatDate: (date, style) => format(parseLocalDate(date), t(`dateFormats.${style}`), options),
    formatTime(time) {
      const { hour, minute } = parseClockTime(time);
      return formatClock('time', hour, minute);
    },
    formatHour: (hour) => formatClock('hour', hour, 0),
    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('units.minutes', { minutes });
      if (minutes === 0) return t('units.hours', { hours });
      return t('units.hoursAndMinutes', { hours, minutes });
    },
    formatInteger: (value) => t('units.integer', { value }),
  };
}
