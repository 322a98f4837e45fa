import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { type Question, setQuestionAskedAt } from '@/lib/questions/questions';

import { useWrite } from '../database/useWrite';
import { useRepeatGuard } from '../ui/useRepeatGuard';

/**
 * Returns a function that marks a question asked or reopens it, with Undo. Share it between the
 * rows of a list: the next row moves under the finger, and a double tap must not toggle that one.
 */
export function useToggleAsked(): (question: Question) => void {
  const { t } = useTranslation();
  const { clock } = useServices();
  const runWrite = useWrite();
  const runThrottled = useRepeatGuard();

  return ({ id, askedAt }) =>
    runThrottled(() =>
      runWrite(
        (transaction) => setQuestionAskedAt(transaction, id, askedAt ? null : clock.getNow()),
        {
          message: t(askedAt ? 'questions.reopened' : 'questions.markedAsked'),
          undo: (transaction) => setQuestionAskedAt(transaction, id, askedAt),
        },
      ),
    );
}
