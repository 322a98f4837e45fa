import type { Strings } from '@content/strings';
import type { TFunction } from 'i18next';

import { parseLocalDate } from './calendar';
import { type ClockTime, type LocalDate, parseClockTime } from './timestamp';

type DateStyle = keyof Strings['dateFormats'];

export interface Formatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  formatTime(time: ClockTime): string;
  formatHour(hour: number): string;
  formatDuration(totalMinutes: number): string;
  formatInteger(value: number): string;
}

/**
 * Formats from the string tables. Hermes delegates `Intl.DateTimeFormat` to the operating system,
 * whose patterns vary, and date-fns's `format` with two locales does not fit the bytecode budget.
 */
export function createFormatter(t: TFunction, uses24HourClock: boolean): Formatter {
  const listNames = (key: keyof Strings['calendarNames']): string[] =>
    t(`calendarNames.${key}`).split(' ');
  const months = listNames('months');
  const shortMonths = listNames('shortMonths');
  const weekdays = listNames('weekdays');
  const shortWeekdays = listNames('shortWeekdays');
  const narrowWeekdays = listNames('narrowWeekdays');

  function formatClock(style: 'time' | 'hour', hour: number, minute: number): string {
    return t(`timeFormats.${style}${uses24HourClock ? 24 : 12}`, {
      hour,
      hourFromZero: hour % 12,
      hourFromOne: hour % 12 || 12,
      minute: String(minute).padStart(2, '0'),
      period: t(hour < 12 ? 'timeFormats.am' : 'timeFormats.pm'),
    });
  }

  return {
    formatDate(localDate, style) {
      const date = parseLocalDate(localDate);
      return t(`dateFormats.${style}`, {
        year: date.getFullYear(),
        month: months[date.getMonth()],
        shortMonth: shortMonths[date.getMonth()],
        day: date.getDate(),
        weekday: weekdays[date.getDay()],
        shortWeekday: shortWeekdays[date.getDay()],
        narrowWeekday: narrowWeekdays[date.getDay()],
      });
    },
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
