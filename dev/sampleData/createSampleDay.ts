import { CONTEXTS, FACTORS, SENSATIONS } from '@content/painOptions';

import { buildCompletion, type ExerciseCompletion } from '@/lib/exercises/completions';
import type { Exercise } from '@/lib/exercises/exercises';
import { buildDose, type MedicineDose } from '@/lib/medicines/doses';
import type { Medicine } from '@/lib/medicines/medicines';
import type { BodyArea } from '@/lib/pain/bodyRegions';
import type { PainEntry } from '@/lib/pain/painEntries';
import { getCustomCode, type OptionCode, type OptionGroupName } from '@/lib/pain/painOptions';
import type { DaySummary } from '@/lib/summary/daySummaries';
import { calculateSleepMinutes } from '@/lib/summary/sleep';
import { addDaysToDate } from '@/lib/time/calendar';
import { createClockTime, type LocalDate, type Timestamp } from '@/lib/time/timestamp';

import type { Random } from './createRandom';
import type { SampleTexts } from './sampleTexts';
import { createSampleOptions } from './writeUndatedRecords';

export interface DayContext {
  date: LocalDate;
  utcOffset: string;
  random: Random;
  texts: SampleTexts;
}

const AREAS_BY_PROBABILITY: [number, BodyArea[]][] = [
  [0.8, ['front_knee_right']],
  [0.4, ['back_lower_back_left', 'back_lower_back_right']],
  [0.15, ['front_hip_right']],
  [0.08, ['back_knee_right']],
];

function createTime({ date, utcOffset }: DayContext, minuteOfDay: number): Timestamp {
  return `${date}T${createClockTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60)}:00${utcOffset}`;
}

function listCustomCodes(texts: SampleTexts, group: OptionGroupName): OptionCode[] {
  return createSampleOptions(texts, group).map(({ id }) => getCustomCode(id));
}

/** Spreads `count` entries between 06:00 and 23:00. */
export function createSampleEntries(context: DayContext, count: number): PainEntry[] {
  const { date, random, texts } = context;
  const baseIntensity = random.getInteger(2, 6);
  const slotMinutes = Math.floor((17 * 60) / count);

  return Array.from({ length: count }, (_, index) => {
    const time = createTime(
      context,
      360 + index * slotMinutes + random.getInteger(0, slotMinutes - 1),
    );
    return {
      id: `pain-${date}-${index}`,
      occurredAt: time,
      intensity: baseIntensity + random.getInteger(-2, 1) + Math.round((2 * index) / count),
      bodyAreas: AREAS_BY_PROBABILITY.flatMap(([probability, areas]) =>
        random.isTrue(probability) ? areas : [],
      ),
      sensations: random.isTrue(0.5)
        ? ['aching']
        : random.pickSome(0.2, [...SENSATIONS, ...listCustomCodes(texts, 'sensations')]),
      contexts: random.pickSome(0.16, [...CONTEXTS, ...listCustomCodes(texts, 'contexts')]),
      contextOther: random.pickOptional(0.06, texts.contextOthers),
      factors: random.pickSome(0.1, [...FACTORS, ...listCustomCodes(texts, 'factors')]),
      factorOther: random.pickOptional(0.03, texts.factorOthers),
      note: random.pickOptional(0.25, texts.painNotes),
      createdAt: time,
      updatedAt: time,
    };
  });
}

export function createSampleSummary(context: DayContext, hasFall: boolean): DaySummary {
  const { date, utcOffset, random, texts } = context;
  const bedtime = createClockTime(random.getInteger(22, 23), 15 * random.getInteger(0, 3));
  const wakeTime = createClockTime(random.getInteger(5, 7), 15 * random.getInteger(0, 3));
  const steps = 10 * random.getInteger(180, 720);

  return {
    date,
    bedtime: `${addDaysToDate(date, -1)}T${bedtime}:00${utcOffset}`,
    wakeTime: `${date}T${wakeTime}:00${utcOffset}`,
    sleepMinutes: calculateSleepMinutes({ bedtime, wakeTime }),
    sleepOverridden: false,
    fatigue: random.getInteger(2, 8),
    anxiety: random.getInteger(0, 5),
    positives: random.pickOptional(0.4, texts.positives),
    concerns: random.pickOptional(0.2, texts.concerns),
    steps,
    walkingMinutes: random.isTrue(0.4) ? Math.round(steps / 110) : null,
    activityNotes: random.pickOptional(0.25, texts.activityNotes),
    falls: hasFall ? 1 : null,
    fallNote: random.pickOptional(Number(hasFall), texts.fallNotes),
    difficulties: random.pickOptional(0.15, texts.difficulties),
    updatedAt: createTime(context, 22 * 60),
  };
}

export function createSampleCompletions(
  context: DayContext,
  exercises: Exercise[],
): ExerciseCompletion[] {
  const { date, random, texts } = context;
  return exercises.flatMap((exercise, index) =>
    random.pickSome(index % 2 === 0 ? 0.7 : 0.35, [9, 16]).map((hour) => {
      const time = createTime(context, hour * 60 + random.getInteger(0, 50));
      const note = random.pickOptional(0.08, texts.completionNotes);
      return { ...buildCompletion(exercise, `${exercise.id}-${date}-${hour}`, time), note };
    }),
  );
}

export function createSampleDoses(context: DayContext, medicines: Medicine[]): MedicineDose[] {
  const { date, random, texts } = context;
  return medicines.flatMap((medicine, index) =>
    random.pickSome(index % 2 === 0 ? 0.3 : 0.1, [8, 19]).map((hour) => {
      const time = createTime(context, hour * 60 + random.getInteger(0, 50));
      const note = random.pickOptional(0.15, texts.doseNotes);
      return { ...buildDose(medicine, `${medicine.id}-${date}-${hour}`, time), note };
    }),
  );
}
