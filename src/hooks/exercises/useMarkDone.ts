import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { deleteCompletion, saveCompletions } from '@/lib/exercises/completions';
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
      (transaction) => saveCompletions(transaction, [{ id, exerciseId, completedAt, note: null }]),
      {
        message: appendDateUnlessToday(t('completions.recorded'), getLocalDate(completedAt)),
        undo: (transaction) => deleteCompletion(transaction, id),
      },
    );
  };
}
