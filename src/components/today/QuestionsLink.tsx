import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';

export const QuestionsLink = memo(function QuestionsLink({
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
