import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { deleteCompletion, saveCompletions } from '@/lib/exercises/completions';
import { getDefaultTimestamp } from '@/lib/time/recordTime';
import type { LocalDate } from '@/lib/time/timestamp';

import { useWrite } from '../database/useWrite';

/** Returns a function that records a completion on `date` at the current clock time, with Undo. */
export function useMarkDone(): (exerciseId: string, date: LocalDate) => Promise<void> {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const runWrite = useWrite();

  return (exerciseId, date) => {
    const id = createId();
    const completedAt = getDefaultTimestamp(clock, date);
    return runWrite(
      (transaction) => saveCompletions(transaction, [{ id, exerciseId, completedAt, note: null }]),
      {
        message: t('completions.recorded'),
        undo: (transaction) => deleteCompletion(transaction, id),
      },
    );
  };
}
