import type { LogError } from '@/services/services';

import { type Draft, listDrafts } from '../drafts/drafts';
import { listCustomOptions } from '../pain/customOptions';
import { getHighestIntensities } from '../pain/painEntries';
import type { CustomOption } from '../pain/painOptions';
import { type AreaSet, listRecentAreaSets } from '../pain/recentAreaSets';
import { listOpenQuestions, type Question } from '../questions/questions';
import { isReminderOfferDue } from '../reminders/reminderRecords';
import { loadReport, type Report } from '../report/report';
import { type DateRange, getSevenDayPage } from '../time/calendar';
import { listLaterDates } from '../time/laterDates';
import type { LocalDate } from '../time/timestamp';
import type { DatabaseQuery } from './databaseQuery';
import { getDayQueries } from './dayQueries';

export const DRAFTS_QUERY: DatabaseQuery<Draft[]> = { key: ['drafts'], read: listDrafts };

export const CUSTOM_OPTIONS_QUERY: DatabaseQuery<CustomOption[]> = {
  key: ['customOptions'],
  read: listCustomOptions,
};

export const OPEN_QUESTIONS_QUERY: DatabaseQuery<Question[]> = {
  key: ['openQuestions'],
  read: listOpenQuestions,
};

export const RECENT_AREA_SETS_QUERY: DatabaseQuery<AreaSet[]> = {
  key: ['recentAreaSets'],
  read: listRecentAreaSets,
};

export const REMINDER_OFFER_QUERY: DatabaseQuery<boolean> = {
  key: ['reminderOffer'],
  read: isReminderOfferDue,
};

export function getScoresQuery(range: DateRange): DatabaseQuery<Map<LocalDate, number>> {
  return {
    key: ['highestIntensities', range],
    read: (reader) => getHighestIntensities(reader, range),
  };
}

export function getLaterDatesQuery(today: LocalDate): DatabaseQuery<LocalDate[]> {
  return { key: ['laterDates', today], read: (reader) => listLaterDates(reader, today) };
}

export function getReportQuery(
  today: LocalDate,
  dayCount: number,
  logError: LogError,
): DatabaseQuery<Report> {
  return {
    key: ['report', today, dayCount],
    read: (reader) => loadReport(reader, today, dayCount, logError),
  };
}

/** Returns every query that the Today screen needs to show `date`. */
export function listTodayQueries(date: LocalDate, today: LocalDate): DatabaseQuery[] {
  return [
    ...Object.values(getDayQueries(date)),
    getScoresQuery(getSevenDayPage(date, today)),
    getLaterDatesQuery(today),
    DRAFTS_QUERY,
    CUSTOM_OPTIONS_QUERY,
    OPEN_QUESTIONS_QUERY,
    REMINDER_OFFER_QUERY,
  ];
}
