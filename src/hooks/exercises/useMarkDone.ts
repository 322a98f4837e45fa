import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { buildCompletion, deleteCompletion, saveCompletions } from '@/lib/exercises/completions';
import { getExercise } from '@/lib/exercises/exercises';
import { getLocalDate, type Timestamp } from '@/lib/time/timestamp';

import { useWrite } from '../database/useWrite';
import { useDateLabels } from '../time/useDateLabels';

/** Returns a function that records a completion of one exercise, by default now, with Undo. */
export function useMarkDone(exerciseId: string): (completedAt?: Timestamp) => void {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { appendDateUnlessToday } = useDateLabels();
  const runWrite = useWrite();

  return (completedAt = clock.getNow()) => {
    const id = createId();
    void runWrite(
      async (transaction) => {
        const exercise = await getExercise(transaction, exerciseId);
        if (!exercise) throw new Error(`No exercise has the id ${exerciseId}`);
        await saveCompletions(transaction, [buildCompletion(exercise, id, completedAt)]);
      },
      {
        message: appendDateUnlessToday(t('completions.recorded'), getLocalDate(completedAt)),
        undo: (transaction) => deleteCompletion(transaction, id),
      },
    );
  };
}
