import { listCompletions } from '@/lib/exercises/completions';
import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';
import { listExercises } from '@/lib/exercises/exercises';
import { listDoses } from '@/lib/medicines/doses';
import { listMedicines } from '@/lib/medicines/medicines';
import { listCustomOptions } from '@/lib/pain/customOptions';
import { listPainEntries } from '@/lib/pain/painEntries';
import { listProviders } from '@/lib/providers/providers';
import { listAskedQuestions, listOpenQuestions } from '@/lib/questions/questions';
import { listStoredTemplates } from '@/lib/questions/templates';
import { getProfile } from '@/lib/report/profile';
import { listDaySummaries } from '@/lib/summary/daySummaries';

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Reads every record through the app's own queries. */
export async function readAllRecords(database) {
  const exercises = await listExercises(database);
  return {
    entries: await listPainEntries(database, ALL_DATES),
    customOptions: await listCustomOptions(database),
    summaries: await listDaySummaries(database, ALL_DATES),
    exercises,
    photoPaths: await Promise.all(exercises.map(({ id }) => listPhotoPaths(database, id))),
    completions: await listCompletions(database, ALL_DATES),
    medicines: await listMedicines(database),
    doses: await listDoses(database, ALL_DATES),
    openQuestions: await listOpenQuestions(database),
    askedQuestions: await listAskedQuestions(database, -1, 0),
    templates: await listStoredTemplates(database),
    providers: await listProviders(database),
    profile: await getProfile(database),
  };
}
