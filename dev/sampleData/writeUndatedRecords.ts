import { savePhotoPaths } from '@/lib/exercises/exercisePhotos';
import { type Exercise, saveExercise } from '@/lib/exercises/exercises';
import { type Provider, saveProvider } from '@/lib/providers/providers';
import { createOpenQuestion, saveQuestion } from '@/lib/questions/questions';
import { saveTemplate } from '@/lib/questions/templates';
import type { Timestamp } from '@/lib/time/timestamp';
import type { Transaction } from '@/services/database';

import type { SampleTexts } from './sampleTexts';

export const ACTIVE_EXERCISE_IDS = ['exercise-0', 'exercise-1'];

/** Writes the providers, exercises, photos, questions and templates. */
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
  for (const [index, fields] of texts.exercises.entries()) {
    const id = `exercise-${index}`;
    const exercise: Exercise = {
      ...fields,
      id,
      taughtByText: texts.staff.name,
      staffId: 'staff-0',
      archived: !ACTIVE_EXERCISE_IDS.includes(id),
      createdAt: now,
      updatedAt: now,
    };
    await saveExercise(transaction, exercise);
    const paths = index === 0 ? photoPaths : [];
    await savePhotoPaths(transaction, exercise, paths, () => `photo-${photoCount++}`);
  }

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
}
