import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabasePages } from '@/hooks/database/useDatabasePages';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useToggleAsked } from '@/hooks/questions/useToggleAsked';
import { OPEN_QUESTIONS_QUERY } from '@/lib/queries/sharedQueries';
import { listAskedQuestions, type QuestionStatus } from '@/lib/questions/questions';

import { ProLinkRow } from '../pro/ProLinkRow';
import { Button } from '../ui/Button';
import { DividedList } from '../ui/DividedList';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';
import { ListContent } from '../ui/screen/ListContent';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { SegmentedButtons } from '../ui/SegmentedButtons';
import { Surface } from '../ui/Surface';
import { QuestionListItem } from './QuestionListItem';

const STATUSES: QuestionStatus[] = ['open', 'asked'];

export function QuestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QuestionStatus>('open');
  const openResult = useDatabaseQuery(OPEN_QUESTIONS_QUERY);
  const askedResult = useDatabasePages(['askedQuestions'], listAskedQuestions);
  const toggleAsked = useToggleAsked();
  const isOpen = status === 'open';
  const questions = isOpen ? openResult.data : askedResult.data;

  function addQuestion(): void {
    setStatus('open');
    router.navigate('/questions/edit');
  }

  const links = (
    <Surface isList isTinted>
      <DividedList>
        {Boolean(questions?.length) && (
          <ListRow
            icon="glasses-outline"
            title={t('questions.read')}
            onPress={() => router.navigate('/questions/read')}
          />
        )}
        <ProLinkRow icon="star-outline" title={t('templates.title')} href="/questions/templates" />
      </DividedList>
    </Surface>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('questions.title')} />}
      footer={<Button icon="add" label={t('questions.add')} onPress={addQuestion} />}
    >
      <ListContent
        header={
          <>
            <SegmentedButtons
              label={t('questions.filter')}
              options={STATUSES}
              getLabel={(option) => t(`questions.${option}`)}
              value={status}
              onChange={setStatus}
            />
            <QueryFallback result={isOpen ? openResult : askedResult} />
            {questions?.length === 0 && (
              <EmptyState
                title={t(isOpen ? 'questions.emptyTitle' : 'questions.noAskedTitle')}
                message={t(isOpen ? 'questions.emptyMessage' : 'questions.noAskedMessage')}
              />
            )}
            {isOpen && links}
          </>
        }
        data={questions}
        renderItem={({ item }) => <QuestionListItem question={item} onToggle={toggleAsked} />}
        onEndReached={
          isOpen ? undefined : () => void askedResult.fetchNextPage({ cancelRefetch: false })
        }
      />
    </Screen>
  );
}
