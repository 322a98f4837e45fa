import type { Translation } from './translation';

/** Patterns for date-fns's `format`. */
export const en = {
  dateFormats: {
    long: 'EEEE, MMMM d',
    longWithYear: 'EEEE, MMMM d, y',
    medium: 'EEE, MMM d',
    mediumWithYear: 'EEE, MMM d, y',
    short: 'MMM d',
    shortWithYear: 'MMM d, y',
    column: 'MMM d',
    month: 'MMMM y',
    weekday: 'EEEE',
    weekdayShort: 'EEE',
    weekdayNarrow: 'EEEEE',
  },
  timeFormats: { time12: 'h:mm\u00a0a', time24: 'H:mm', hour12: 'h a', hour24: 'H' },
};

export const ja: Translation<typeof en> = {
  dateFormats: {
    long: 'M月d日(EEE)',
    longWithYear: 'y年M月d日(EEE)',
    medium: 'M月d日(EEE)',
    mediumWithYear: 'y年M月d日(EEE)',
    short: 'M月d日',
    shortWithYear: 'y年M月d日',
    column: 'M/d',
    month: 'y年M月',
    weekday: 'EEEE',
    weekdayShort: 'EEE',
    weekdayNarrow: 'EEEEE',
  },
  timeFormats: { time12: 'aK:mm', time24: 'H:mm', hour12: 'aK時', hour24: 'H時' },
};
