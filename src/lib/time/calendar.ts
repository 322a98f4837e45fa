import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { LocalDate } from './timestamp';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns noon on `date`, which no DST transition moves to another day. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, getDayOfMonth(date), 12);
}

function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function isLocalDate(value: unknown): value is LocalDate {
  return (
    typeof value === 'string' &&
    /^\d{4}-\d{2}-\d{2}$/.test(value) &&
    toLocalDate(parseLocalDate(value)) === value
  );
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate };
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInMonths(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Returns the adjacent date, or `today` when stepping back from a date beyond it. */
export function stepDate(date: LocalDate, step: 1 | -1, today: LocalDate): LocalDate {
  const adjacentDate = addDaysToDate(date, step);
  return adjacentDate > today ? today : adjacentDate;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDaysToDate(startDate, index));
}

/** Returns the seven days that contain `date`, in pages counted back from one that ends `today`. */
export function getSevenDayPage(date: LocalDate, today: LocalDate): DateRange {
  const pageIndex = Math.floor(countDaysBetween(date, today) / 7);
  return getRangeEndingOn(addDaysToDate(today, -7 * pageIndex), 7);
}

function getWeekRange(date: LocalDate, weekStartsOn: Day): DateRange {
  const startDate = toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn }));
  return { startDate, endDate: addDaysToDate(startDate, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const day = parseLocalDate(date);
  return { startDate: toLocalDate(startOfMonth(day)), endDate: toLocalDate(endOfMonth(day)) };
}

/** Returns the full weeks that overlap `range`, seven dates each. */
export function listWeeks(range: DateRange, weekStartsOn: Day): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  let week = getWeekRange(range.startDate, weekStartsOn);
  while (week.startDate <= range.endDate) {
    weeks.push(listDates(week));
    week = getWeekRange(addDaysToDate(week.endDate, 1), weekStartsOn);
  }
  return weeks;
}
