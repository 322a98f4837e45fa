import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { memoByValue } from '../ui/memoByValue';
import { Surface } from '../ui/Surface';

export const QuestionsLink = memoByValue(function QuestionsLink({
  openCount,
}: {
  openCount: number;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Surface isList>
      <ListRow
        icon="chatbubble-ellipses-outline"
        title={t('questions.title')}
        subtitle={
          openCount > 0 ? t('questions.openCount', { count: openCount }) : t('questions.todayEmpty')
        }
        onPress={() => router.navigate('/questions')}
      />
    </Surface>
  );
});
