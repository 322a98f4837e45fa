export const TYPICAL = { dayCount: 30 };
export const LONG_TEXT = { dayCount: 30, textRepeatCount: 4 };
