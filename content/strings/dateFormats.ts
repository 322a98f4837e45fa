import type { Translation } from './translation';

export const en = {
  calendarNames: {
    months: 'January February March April May June July August September October November December',
    weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat',
    narrowWeekdays: 'S M T W T F S',
  },
  dateFormats: {
    long: '{{weekday}}, {{month}} {{day}}',
    longWithYear: '{{weekday}}, {{month}} {{day}}, {{year}}',
    medium: '{{shortWeekday}}, {{shortMonth}} {{day}}',
    mediumWithYear: '{{shortWeekday}}, {{shortMonth}} {{day}}, {{year}}',
    short: '{{shortMonth}} {{day}}',
    shortWithYear: '{{shortMonth}} {{day}}, {{year}}',
    column: '{{shortMonth}} {{day}}',
    day: '{{shortMonth}} {{day}}',
    month: '{{month}} {{year}}',
    weekday: '{{weekday}}',
    weekdayShort: '{{shortWeekday}}',
    weekdayNarrow: '{{narrowWeekday}}',
  },
  timeFormats: {
    am: 'AM',
    pm: 'PM',
    time12: '{{hourFromOne}}:{{minute}}\u00a0{{period}}',
    time24: '{{hour}}:{{minute}}',
    hour12: '{{hourFromOne}} {{period}}',
    hour24: '{{hour}}',
  },
};

export const ja: Translation<typeof en> = {
  calendarNames: {
    months: '1 2 3 4 5 6 7 8 9 10 11 12',
    weekdays: '日曜日 月曜日 火曜日 水曜日 木曜日 金曜日 土曜日',
    shortMonths: '1 2 3 4 5 6 7 8 9 10 11 12',
    shortWeekdays: '日 月 火 水 木 金 土',
    narrowWeekdays: '日 月 火 水 木 金 土',
  },
  dateFormats: {
    long: '{{month}}月{{day}}日({{shortWeekday}})',
    longWithYear: '{{year}}年{{month}}月{{day}}日({{shortWeekday}})',
    medium: '{{month}}月{{day}}日({{shortWeekday}})',
    mediumWithYear: '{{year}}年{{month}}月{{day}}日({{shortWeekday}})',
    short: '{{month}}月{{day}}日',
    shortWithYear: '{{year}}年{{month}}月{{day}}日',
    column: '{{month}}/{{day}}',
    day: '{{day}}日',
    month: '{{year}}年{{month}}月',
    weekday: '{{weekday}}',
    weekdayShort: '{{shortWeekday}}',
    weekdayNarrow: '{{narrowWeekday}}',
  },
  timeFormats: {
    am: '午前',
    pm: '午後',
    time12: '{{period}}{{hourFromZero}}:{{minute}}',
    time24: '{{hour}}:{{minute}}',
    hour12: '{{period}}{{hourFromZero}}時',
    hour24: '{{hour}}時',
  },
};
