import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { OPEN_QUESTIONS_QUERY } from '@/lib/queries/sharedQueries';

import { ListRow } from '../ui/ListRow';
import { QuerySection } from '../ui/QuerySection';
import { Surface } from '../ui/Surface';

export function QuestionsLink(): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(OPEN_QUESTIONS_QUERY);

  return (
    <QuerySection title={t('questions.title')} result={result}>
      {({ length: count }) => (
        <Surface isList>
          <ListRow
            icon="chatbubble-ellipses-outline"
            title={t('questions.title')}
            subtitle={count > 0 ? t('questions.openCount', { count }) : t('questions.todayEmpty')}
            onPress={() => router.navigate('/questions')}
          />
        </Surface>
      )}
    </QuerySection>
  );
}
