import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useToggleAsked } from '@/hooks/questions/useToggleAsked';
import { listOpenQuestions } from '@/lib/questions/questions';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

/** The open questions in large type, to read aloud or show during a visit. */
export function ReadingScreen(): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(['openQuestions'], listOpenQuestions);
  const toggleAsked = useToggleAsked();

  return (
    <Screen header={<ScreenHeader title={t('questions.readTitle')} />}>
      <ScrollContent>
        <QueryFallback result={result} />
        {result.data?.length === 0 && (
          <EmptyState title={t('questions.emptyTitle')} message={t('questions.emptyMessage')} />
        )}
        {result.data?.map((question) => (
          <Surface key={question.id}>
            <ThemedText variant="reading">{question.text}</ThemedText>
            <Button
              variant="outlined"
              icon="checkmark"
              label={t('questions.markAsked')}
              onPress={() => toggleAsked(question)}
            />
          </Surface>
        ))}
      </ScrollContent>
    </Screen>
  );
}
