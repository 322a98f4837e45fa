import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { type Question, setQuestionAskedAt } from '@/lib/questions/questions';
import { guardLastTouch } from '@/stores/touchGuardStore';

import { useWrite } from '../database/useWrite';

/** Returns a function that marks a question asked or reopens it, with Undo. */
export function useToggleAsked(): (question: Question) => void {
  const { t } = useTranslation();
  const { clock } = useServices();
  const runWrite = useWrite();

  return ({ id, askedAt }) => {
    guardLastTouch();
    void runWrite(
      (transaction) => setQuestionAskedAt(transaction, id, askedAt ? null : clock.getNow()),
      {
        message: t(askedAt ? 'questions.reopened' : 'questions.markedAsked'),
        undo: (transaction) => setQuestionAskedAt(transaction, id, askedAt),
      },
    );
  };
}
