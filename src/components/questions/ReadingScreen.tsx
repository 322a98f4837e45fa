import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useWrite } from '@/hooks/database/useWrite';
import { useAutosavedText } from '@/hooks/editor/useAutosavedText';
import { TEXT_LIMIT } from '@/lib/forms/text';
import {
  getQuestion,
  listOpenQuestions,
  type Question,
  saveQuestion,
  setQuestionAskedAt,
} from '@/lib/questions/questions';
import type { Transaction } from '@/services/database';
import { guardLastTouch } from '@/stores/touchGuardStore';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormScrollView } from '../ui/form/FormScrollView';
import { FormTextInput } from '../ui/form/FormTextInput';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

async function saveAnswer(
  transaction: Transaction,
  id: string,
  answerNote: string | null,
): Promise<void> {
  const question = await getQuestion(transaction, id);
  if (question) await saveQuestion(transaction, { ...question, answerNote });
}

function QuestionCard({ question: { id, text, answerNote } }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const runWrite = useWrite();
  const answer = useAutosavedText(answerNote, TEXT_LIMIT, (transaction, note) =>
    saveAnswer(transaction, id, note),
  );

  async function markAsked(): Promise<void> {
    guardLastTouch();
    if (!(await answer.validateText())) return;
    await runWrite(
      async (transaction) => {
        // An earlier write of the answer may have failed.
        await answer.writeText(transaction);
        await setQuestionAskedAt(transaction, id, clock.getNow());
      },
      {
        message: t('questions.markedAsked'),
        undo: (transaction) => setQuestionAskedAt(transaction, id, null),
      },
    );
  }

  return (
    <Surface>
      <ThemedText variant="reading">{text}</ThemedText>
      <FormTextInput {...answer.inputProps} multiline label={t('questions.answerNote')} />
      <Button
        variant="outlined"
        icon="checkmark"
        label={t('questions.markAsked')}
        onPress={markAsked}
      />
    </Surface>
  );
}

/** The open questions in large type, to read aloud or show during a visit, and note the answers. */
export function ReadingScreen(): ReactNode {
  const { t } = useTranslation();
  // The key is this screen's own, because a field must not start from another screen's stale result.
  const result = useDatabaseQuery({ key: ['questionsToRead'], read: listOpenQuestions });

  return (
    <Screen header={<ScreenHeader title={t('questions.readTitle')} />}>
      <FormScrollView isLocked={false} footerHeight={0}>
        <QueryFallback result={result} />
        {result.data?.length === 0 && (
          <EmptyState title={t('questions.emptyTitle')} message={t('questions.emptyMessage')} />
        )}
        {result.data?.map((question) => (
          <QuestionCard key={question.id} question={question} />
        ))}
        {Boolean(result.data?.length) && (
          <ThemedText variant="secondary" color="textMuted" align="center">
            {t('report.answerSaved')}
          </ThemedText>
        )}
      </FormScrollView>
    </Screen>
  );
}
