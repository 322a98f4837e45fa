import { create } from 'zustand';

import {
  getClockTime,
  getLocalDate,
  type LocalDate,
  MS_PER_MINUTE,
  type Timestamp,
} from '@/lib/time/timestamp';

const LONG_ABSENCE_MS = 5 * MS_PER_MINUTE;

interface DateState {
  today: LocalDate;
  selectedDate: LocalDate;
  /** True from 00:00 to 04:59, when a user may still be finishing the previous day. */
  isAfterMidnight: boolean;
}

/** The dates are empty until startup calls `updateToday`, before any screen renders. */
export const useDateStore = create<DateState>(() => ({
  today: '',
  selectedDate: '',
  isAfterMidnight: false,
}));

/** The selection follows today only when today was selected. */
export function updateToday(now: Timestamp): void {
  const today = getLocalDate(now);
  useDateStore.setState((state) => ({
    today,
    selectedDate: state.selectedDate === state.today ? today : state.selectedDate,
    isAfterMidnight: getClockTime(now) < '05:00',
  }));
}

/** Shows the current date again, unless the app was in the background only briefly on this date. */
export function resumeToday(leftAt: Timestamp, now: Timestamp): void {
  // The clock can also have been set back.
  const absenceMs = Math.abs(Date.parse(now) - Date.parse(leftAt));
  if (absenceMs >= LONG_ABSENCE_MS || getLocalDate(leftAt) !== getLocalDate(now)) {
    selectDate(getLocalDate(now));
  }
}

export function selectDate(selectedDate: LocalDate): void {
  useDateStore.setState({ selectedDate });
}

export function useToday(): LocalDate {
  return useDateStore((state) => state.today);
}
