import { createI18n } from '@/i18n/createI18n';

import { listDates } from './calendar';
import { createFormatter } from './createFormatter';

const getFormatter = (language) => createFormatter(createI18n(language).t, language, false);

it.each([
  ['en', 'longWithYear', { weekday: 'long', month: 'long' }],
  ['en', 'mediumWithYear', { weekday: 'short', month: 'short' }],
  ['ja', 'longWithYear', { weekday: 'short', month: 'long' }],
])('formats every date of a year like Intl does (%s, %s)', (language, style, options) => {
  const { formatDate } = getFormatter(language);
  const intl = new Intl.DateTimeFormat(language, {
    ...options,
    year: 'numeric',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const dates = listDates({ startDate: '2028-01-01', endDate: '2028-12-31' });

  expect(dates.map((date) => formatDate(date, style))).toEqual(
    dates.map((date) => intl.format(new Date(date))),
  );
});

it.each([
  ['en', '00:05', '12:05\u00a0AM'],
  ['en', '12:00', '12:00\u00a0PM'],
  ['ja', '00:05', '午前0:05'],
  ['ja', '23:59', '午後11:59'],
])('formats a 12-hour time (%s, %s)', (language, time, expected) => {
  expect(getFormatter(language).formatTime(time)).toBe(expected);
});
