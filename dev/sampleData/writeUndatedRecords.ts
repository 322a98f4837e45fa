import { savePhotoPaths } from '@/lib/exercises/exercisePhotos';
import { type Exercise, saveExercise } from '@/lib/exercises/exercises';
import { type Medicine, saveMedicine } from '@/lib/medicines/medicines';
import { OPTION_LABEL_LIMIT, saveCustomOptions } from '@/lib/pain/customOptions';
import { type CustomOption, OPTION_GROUPS, type OptionGroupName } from '@/lib/pain/painOptions';
import { type Provider, saveProvider } from '@/lib/providers/providers';
import { createOpenQuestion, saveQuestion } from '@/lib/questions/questions';
import { saveTemplate } from '@/lib/questions/templates';
import { saveProfile } from '@/lib/report/profile';
import type { Timestamp } from '@/lib/time/timestamp';
import type { Transaction } from '@/services/database';

import type { SampleTexts } from './sampleTexts';

const SCHEDULES = [
  { timesPerDay: 2, daysPerWeek: 7 },
  { timesPerDay: null, daysPerWeek: 3 },
];
/** The index of the one archived exercise, and of the one archived medicine. */
const ARCHIVED_INDEX = 2;

export function createSampleExercises(texts: SampleTexts, now: Timestamp): Exercise[] {
  return texts.exercises.map((fields, index) => ({
    ...fields,
    ...(SCHEDULES[index] ?? { timesPerDay: null, daysPerWeek: null }),
    id: `exercise-${index}`,
    taughtByText: texts.staff.name,
    staffId: 'staff-0',
    archived: index === ARCHIVED_INDEX,
    createdAt: now,
    updatedAt: now,
  }));
}

export function createSampleMedicines(texts: SampleTexts, now: Timestamp): Medicine[] {
  return texts.medicines.map((fields, index) => ({
    ...fields,
    id: `medicine-${index}`,
    archived: index === ARCHIVED_INDEX,
    createdAt: now,
    updatedAt: now,
  }));
}

export function createSampleOptions(texts: SampleTexts, group: OptionGroupName): CustomOption[] {
  return texts.customOptions[group].map((label, index) => ({
    id: index === 0 ? group : `${group}-${index}`,
    group,
    label: label.slice(0, OPTION_LABEL_LIMIT).trim(),
    removed: false,
  }));
}

/** Writes every record that does not belong to a date. */
export async function writeUndatedRecords(
  transaction: Transaction,
  { now, texts, photoPaths }: { now: Timestamp; texts: SampleTexts; photoPaths: string[] },
): Promise<void> {
  const defaults = { role: null, note: null, createdAt: now };
  const providers: Provider[] = [
    {
      ...defaults,
      type: 'institution',
      id: 'institution-0',
      parentId: null,
      name: texts.institution,
    },
    {
      ...defaults,
      type: 'facility',
      id: 'facility-0',
      parentId: 'institution-0',
      name: texts.facility,
    },
    { ...defaults, ...texts.staff, type: 'staff', id: 'staff-0', parentId: 'facility-0' },
  ];
  for (const provider of providers) await saveProvider(transaction, provider);

  let photoCount = 0;
  for (const [index, exercise] of createSampleExercises(texts, now).entries()) {
    await saveExercise(transaction, exercise);
    const paths = index === 0 ? photoPaths : [];
    await savePhotoPaths(transaction, exercise, paths, () => `photo-${photoCount++}`);
  }

  for (const medicine of createSampleMedicines(texts, now))
    await saveMedicine(transaction, medicine);

  await saveQuestion(transaction, {
    ...createOpenQuestion('question-asked', texts.askedQuestion.text, now),
    status: 'asked',
    askedAt: now,
    answerNote: texts.askedQuestion.answer,
  });
  for (const [index, text] of texts.openQuestions.entries()) {
    await saveQuestion(transaction, createOpenQuestion(`question-${index}`, text, now));
  }
  const text = texts.template;
  await saveTemplate(transaction, { id: 'template-0', text, source: 'user', favourite: true });
  const customOptions = OPTION_GROUPS.flatMap(({ name }) => createSampleOptions(texts, name));
  await saveCustomOptions(transaction, customOptions);
  await saveProfile(transaction, texts.profile);
}
