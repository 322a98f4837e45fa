import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import type { DatabaseQueryKey } from '@/lib/queries/databaseQuery';
import type { SqlReader } from '@/services/database';

import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryFallback';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface RecordLoaderProps<Data> {
  queryKey: DatabaseQueryKey;
  /** Resolves to null when the record does not exist. */
  read: (reader: SqlReader) => Promise<Data | null>;
  /** Reloads after each write, for a screen that displays the record instead of editing it. */
  isLive?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a loading, error or not-found screen until `read` has produced a record. */
export function RecordLoader<Data>({
  queryKey,
  read,
  isLive = false,
  children,
}: RecordLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  // Each screen has its own result, because an editor must start from the current record.
  const result = useDatabaseQuery(
    { key: [...queryKey, useId()], read },
    {
      gcTime: 0,
      meta: { isSnapshot: !isLive },
    },
  );

  const navigation = useNavigation();
  const [hasShownRecord, setHasShownRecord] = useState(false);
  if (result.data && !hasShownRecord) setHasShownRecord(true);

  // When the user deletes the displayed record in its editor, this screen closes as well.
  const isDeleted = hasShownRecord && result.data === null;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (result.data) return children(result.data);
  return (
    <Screen header={<ScreenHeader exit={isLive ? 'back' : 'close'} />}>
      <ScrollContent>
        <QueryFallback result={result} />
        {result.isSuccess && !isDeleted && (
          <EmptyState title={t('editor.missingTitle')} message={t('editor.missingMessage')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
