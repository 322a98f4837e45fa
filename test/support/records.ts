import { randomUUID } from 'node:crypto';

import { createI18n } from '@/i18n/createI18n';
import { saveCompletions } from '@/lib/exercises/completions';
import { savePhotoPaths } from '@/lib/exercises/exercisePhotos';
import { saveExercise } from '@/lib/exercises/exercises';
import { saveDoses } from '@/lib/medicines/doses';
import { saveMedicine } from '@/lib/medicines/medicines';
import { saveCustomOptions } from '@/lib/pain/customOptions';
import { savePainEntries } from '@/lib/pain/painEntries';
import { saveProvider } from '@/lib/providers/providers';
import { createOpenQuestion, saveQuestion } from '@/lib/questions/questions';
import { saveTemplate } from '@/lib/questions/templates';
import { saveProfile } from '@/lib/report/profile';
import { saveDaySummaries } from '@/lib/summary/daySummaries';

/** A Sunday. */
export const TODAY = '2027-01-10';
export const NOW = `${TODAY}T17:40:00+09:00`;
export const { t } = createI18n('en');

const TIMES = { createdAt: NOW, updatedAt: NOW };

/** Returns a timestamp in Japan. */
export function createTime(time, date = TODAY) {
  return `${date}T${time}:00+09:00`;
}

export function createEntry(fields = {}) {
  return {
    id: randomUUID(),
    occurredAt: createTime('08:00'),
    intensity: 5,
    bodyAreas: [],
    sensations: [],
    contexts: [],
    contextOther: null,
    factors: [],
    factorOther: null,
    note: null,
    ...TIMES,
    ...fields,
  };
}

export function createSummary(fields = {}) {
  return {
    date: TODAY,
    bedtime: null,
    wakeTime: null,
    sleepMinutes: null,
    sleepOverridden: false,
    fatigue: null,
    anxiety: null,
    positives: null,
    concerns: null,
    steps: null,
    walkingMinutes: null,
    activityNotes: null,
    falls: null,
    fallNote: null,
    difficulties: null,
    updatedAt: NOW,
    ...fields,
  };
}

export function createExercise(fields = {}) {
  return {
    id: 'exercise',
    name: 'Heel raises',
    instructions: 'Lift both heels.',
    repetitions: '',
    sets: null,
    timesPerDay: null,
    daysPerWeek: null,
    precautions: null,
    taughtByText: null,
    staffId: null,
    archived: false,
    ...TIMES,
    ...fields,
  };
}

export function createCompletion(fields = {}) {
  return {
    id: randomUUID(),
    exerciseId: 'exercise',
    completedAt: NOW,
    repetitions: '',
    sets: null,
    note: null,
    ...fields,
  };
}

export function createMedicine(fields = {}) {
  return {
    id: 'medicine',
    name: 'Loxoprofen',
    amount: null,
    note: null,
    archived: false,
    ...TIMES,
    ...fields,
  };
}

export function createDose(fields = {}) {
  return {
    id: randomUUID(),
    medicineId: 'medicine',
    takenAt: NOW,
    amount: null,
    note: null,
    ...fields,
  };
}

/** Entries store the default one as `custom_option`. */
export function createCustomOption(fields = {}) {
  return { id: 'option', group: 'factors', label: 'Brain fog', removed: false, ...fields };
}

export function createQuestion(fields = {}) {
  return { ...createOpenQuestion(randomUUID(), 'Can I swim?', NOW), ...fields };
}

export function createTemplate(fields = {}) {
  return { id: 'template', text: 'Write it down?', source: 'user', favourite: true, ...fields };
}

/** An institution, its facility and a staff member, whose ids are their types. */
export const PROVIDERS = [
  { type: 'institution', parentId: null, name: 'City hospital', role: null },
  { type: 'facility', parentId: 'institution', name: 'Rehabilitation', role: null },
  { type: 'staff', parentId: 'facility', name: 'My therapist', role: 'Physiotherapy' },
].map((provider) => ({ ...provider, id: provider.type, note: null, createdAt: NOW }));

/** An exercise's `photoCount` stores that many photo files with their rows. */
export async function storeRecords(device, records) {
  const { entries = [], summaries = [], exercises = [], completions = [] } = records;
  const { questions = [], providers = [], templates = [] } = records;
  const { medicines = [], doses = [], customOptions = [], profile } = records;
  const { database, photoStorage } = device.services;

  await database.runTransaction(async (transaction) => {
    for (const provider of providers) await saveProvider(transaction, provider);
    for (const exercise of exercises) {
      const uris = Array.from({ length: exercise.photoCount ?? 0 }, (_, index) => `photo-${index}`);
      const paths = await Promise.all(uris.map(photoStorage.importPhoto));
      await saveExercise(transaction, exercise);
      await savePhotoPaths(transaction, exercise, paths, randomUUID);
    }
    for (const medicine of medicines) await saveMedicine(transaction, medicine);
    for (const question of questions) await saveQuestion(transaction, question);
    for (const template of templates) await saveTemplate(transaction, template);
    if (profile) await saveProfile(transaction, profile);
    await saveCustomOptions(transaction, customOptions);
    await savePainEntries(transaction, entries);
    await saveDaySummaries(transaction, summaries);
    await saveCompletions(transaction, completions);
    await saveDoses(transaction, doses);
  });
}
