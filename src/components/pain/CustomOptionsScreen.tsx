import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { type CustomOption, OPTION_GROUPS } from '@/lib/pain/painOptions';
import { CUSTOM_OPTIONS_QUERY } from '@/lib/queries/sharedQueries';
import { openDialog } from '@/stores/dialogStore';

import { DividedList } from '../ui/DividedList';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { EditOptionSheet } from './EditOptionSheet';

function OptionGroups({ options }: { options: CustomOption[] }): ReactNode {
  const { t } = useTranslation();
  const groups = OPTION_GROUPS.map(({ name }) => ({
    name,
    members: options.filter(({ group }) => group === name),
  })).filter(({ members }) => members.length > 0);

  if (groups.length === 0) {
    return <EmptyState title={t('options.emptyTitle')} message={t('options.emptyMessage')} />;
  }
  return (
    <>
      <ThemedText variant="secondary" color="textMuted">
        {t('options.introduction')}
      </ThemedText>
      {groups.map(({ name, members }) => (
        <Surface key={name} isList title={t(`pain.${name}Title`)}>
          <DividedList>
            {members.map((option) => (
              <ListRow
                key={option.id}
                title={option.label}
                actionLabel={t('common.edit')}
                onPress={() => openDialog(<EditOptionSheet option={option} />)}
              />
            ))}
          </DividedList>
        </Surface>
      ))}
    </>
  );
}

export function CustomOptionsScreen(): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(CUSTOM_OPTIONS_QUERY);

  return (
    <Screen header={<ScreenHeader title={t('options.title')} />}>
      <ScrollContent>
        <QueryFallback result={result} />
        {result.isSuccess && (
          <OptionGroups options={result.data.filter(({ removed }) => !removed)} />
        )}
      </ScrollContent>
    </Screen>
  );
}
