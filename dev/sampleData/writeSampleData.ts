import { saveCompletions } from '@/lib/exercises/completions';
import { saveDoses } from '@/lib/medicines/doses';
import { savePainEntries } from '@/lib/pain/painEntries';
import { saveDaySummaries } from '@/lib/summary/daySummaries';
import { addDaysToDate } from '@/lib/time/calendar';
import { getLocalDate, getUtcOffset, isLaterThan, type Timestamp } from '@/lib/time/timestamp';
import type { Transaction } from '@/services/database';
import type { Services } from '@/services/services';

import { buildSampleTexts, type TextOptions } from './buildSampleTexts';
import { createRandom } from './createRandom';
import {
  createSampleCompletions,
  createSampleDoses,
  createSampleEntries,
  createSampleSummary,
} from './createSampleDay';
import { getSamplePhotoUri } from './samplePhotos';
import type { SampleTexts } from './sampleTexts';
import {
  createSampleExercises,
  createSampleMedicines,
  writeUndatedRecords,
} from './writeUndatedRecords';

export interface SampleOptions extends TextOptions {
  dayCount: number;
  /** Without it, a day has up to four entries and some days have no record at all. */
  entriesPerDay?: number;
}

export const SAMPLE_SIZES = {
  '30 days': { dayCount: 30 },
  '1 year': { dayCount: 365, entriesPerDay: 10 },
  '10 years': { dayCount: 3650, entriesPerDay: 10 },
};

/** Keeps a statement under SQLite's limit of 32,766 parameters, at 100 entries a day. */
const DAYS_PER_BATCH = 20;

/** A day depends only on its distance from today, so every size ends in the same days. */
async function writeDays(
  transaction: Transaction,
  dayOffsets: number[],
  { now, texts, entriesPerDay }: { now: Timestamp; texts: SampleTexts; entriesPerDay?: number },
): Promise<void> {
  const exercises = createSampleExercises(texts, now).filter(({ archived }) => !archived);
  const medicines = createSampleMedicines(texts, now).filter(({ archived }) => !archived);
  const days = dayOffsets
    .filter((offset) => entriesPerDay !== undefined || offset % 6 !== 4)
    .map((offset) => {
      const date = addDaysToDate(getLocalDate(now), -offset);
      const context = { date, texts, utcOffset: getUtcOffset(now), random: createRandom(offset) };
      return {
        entries: createSampleEntries(context, entriesPerDay ?? context.random.getInteger(2, 4)),
        summary: createSampleSummary(context, offset % 90 === 7),
        completions: createSampleCompletions(context, exercises),
        doses: createSampleDoses(context, medicines),
      };
    });
  const entries = days.flatMap((day) => day.entries);
  const completions = days.flatMap((day) => day.completions);
  const doses = days.flatMap((day) => day.doses);

  await savePainEntries(
    transaction,
    entries.filter(({ occurredAt }) => !isLaterThan(occurredAt, now)),
  );
  await saveDaySummaries(
    transaction,
    days.map((day) => day.summary),
  );
  await saveCompletions(
    transaction,
    completions.filter(({ completedAt }) => !isLaterThan(completedAt, now)),
  );
  await saveDoses(
    transaction,
    doses.filter(({ takenAt }) => !isLaterThan(takenAt, now)),
  );
}

/** Writes a deterministic diary that ends now and has every record type. */
export async function writeSampleData(
  { database, clock, photoStorage }: Pick<Services, 'database' | 'clock' | 'photoStorage'>,
  { dayCount, entriesPerDay, ...textOptions }: SampleOptions,
): Promise<void> {
  const now = clock.getNow();
  const texts = buildSampleTexts(textOptions);
  // The drawings are SVG, which a phone's photo storage can refuse.
  const imports = await Promise.allSettled(
    [0, 1, 2].map((index) => photoStorage.importPhoto(getSamplePhotoUri(index))),
  );
  const photoPaths = imports.flatMap((result) =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
  const dayOffsets = Array.from({ length: dayCount }, (_, index) => dayCount - 1 - index);

  await database.runTransaction(async (transaction) => {
    await writeUndatedRecords(transaction, { now, texts, photoPaths });
    for (let start = 0; start < dayCount; start += DAYS_PER_BATCH) {
      const batch = dayOffsets.slice(start, start + DAYS_PER_BATCH);
      await writeDays(transaction, batch, { now, texts, entriesPerDay });
    }
  });
}
