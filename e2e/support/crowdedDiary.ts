import { CONTEXTS, FACTORS, SENSATIONS } from '@content/painOptions';

import { BODY_REGIONS, WHOLE_BODY } from '@/lib/pain/bodyRegions';
import { getRangeEndingOn, listDates } from '@/lib/time/calendar';

import {
  createCompletion,
  createCustomOption,
  createDose,
  createEntry,
  createExercise,
  createMedicine,
  createQuestion,
  createSummary,
  createTime,
  TODAY,
} from '../../test/support/records';

const DATES = listDates(getRangeEndingOn(TODAY, 30));
const LONG_TEXTS = { en: 'Wide Words Wrap Worst ', ja: '階段でひざが痛みました。\n' };
const ALL_AREAS = [
  ...Object.values(BODY_REGIONS)
    .flat()
    .map(({ code }) => code),
  WHOLE_BODY,
];

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

/** Reaches every limit of page 1's smaller type. */
export const DENSE_LIMITS = {
  questionCount: 9,
  exerciseCount: 9,
  medicineCount: 2,
  fallCount: 30,
  peakAreas: ALL_AREAS,
};
/** Reaches every limit of page 1's larger type. */
export const REGULAR_LIMITS = {
  questionCount: 1,
  exerciseCount: 1,
  medicineCount: 6,
  fallCount: 0,
  difficultyCount: 2,
  peakAreas: ['back_lower_leg_right', 'back_upper_arm_left'],
};

/** Returns a diary with the longest texts and the widest numbers. */
export function createCrowdedRecords(language, limits) {
  const {
    questionCount,
    exerciseCount,
    medicineCount,
    fallCount,
    difficultyCount = 30,
    peakAreas,
  } = limits;
  const createText = (length) => LONG_TEXTS[language].repeat(40).slice(0, length);
  const createItems = (itemCount, create, fields) =>
    createList(itemCount, (index) =>
      create({ id: `item-${index}`, name: createText(200), ...fields }),
    );
  const createLog = (itemCount, create) =>
    DATES.flatMap((date) =>
      createList(itemCount, (index) => create(`item-${index}`, createTime('09:00', date))),
    );

  return {
    profile: { name: createText(200), about: createText(200) },
    customOptions: [createCustomOption({ label: createText(40) })],
    questions: createList(questionCount, () => createQuestion({ text: createText(400) })),
    exercises: createItems(exerciseCount, createExercise, { timesPerDay: 12, daysPerWeek: 5 }),
    medicines: createItems(medicineCount, createMedicine),
    completions: createLog(exerciseCount, (exerciseId, completedAt) =>
      createCompletion({ exerciseId, completedAt }),
    ),
    doses: createLog(medicineCount, (medicineId, takenAt) => createDose({ medicineId, takenAt })),
    summaries: [...DATES].reverse().map((date, index) =>
      createSummary({
        date,
        fatigue: 10,
        anxiety: 10,
        sleepMinutes: 725,
        steps: 28_888,
        ...(index < fallCount && { falls: 12, fallNote: createText(100) }),
        ...(index < difficultyCount && { difficulties: createText(100) }),
      }),
    ),
    entries: [
      createEntry({ intensity: 10, bodyAreas: peakAreas }),
      ...DATES.flatMap((date, dayIndex) =>
        ['03:00', '08:00', '13:00', '20:00'].map((time) =>
          createEntry({
            occurredAt: createTime(time, date),
            intensity: 9,
            bodyAreas: ALL_AREAS.slice(0, 12),
            sensations: [...SENSATIONS],
            contexts: dayIndex % 2 === 0 ? [...CONTEXTS] : [],
            factors: [...FACTORS, 'custom_option'],
          }),
        ),
      ),
    ],
  };
}
