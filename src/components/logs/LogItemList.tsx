import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import {
  listItemsWithEntries,
  type LogEntry,
  type LogItem,
  type LogKind,
} from '@/lib/logs/logKind';
import { getRangeEndingOn, listDates } from '@/lib/time/calendar';
import { useToday } from '@/stores/dateStore';

import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { SegmentedButtons } from '../ui/SegmentedButtons';
import { LogItemCard, type LogItemFace } from './LogItemCard';
import { LOG_ROUTES } from './logRoutes';

const FILTERS = ['active', 'archived'] as const;

export type LogFilter = (typeof FILTERS)[number];

interface LogItemListProps<Item extends LogItem, Entry extends LogEntry> {
  kind: LogKind<Item, Entry>;
  stringGroup: 'exercises' | 'medicines';
  filter: LogFilter;
  onFilterChange: (filter: LogFilter) => void;
  getFace: (item: Item) => LogItemFace;
}

/** The active or the archived items, each with its last seven days. */
export function LogItemList<Item extends LogItem, Entry extends LogEntry>({
  kind,
  stringGroup,
  filter,
  onFilterChange,
  getFace,
}: LogItemListProps<Item, Entry>): ReactNode {
  const { t } = useTranslation();
  const range = getRangeEndingOn(useToday(), 7);
  const result = useDatabaseQuery({
    key: [`${kind.name}Items`, range],
    read: (reader) => listItemsWithEntries(reader, kind, range),
  });

  if (!result.isSuccess) return <QueryFallback result={result} />;
  if (result.data.length === 0) {
    return (
      <EmptyState
        title={t(`${stringGroup}.emptyTitle`)}
        message={t(`${stringGroup}.emptyMessage`)}
      />
    );
  }

  const isArchived = filter === 'archived';
  const rows = result.data.filter(({ item }) => item.archived === isArchived);
  return (
    <>
      <SegmentedButtons
        label={t(`${stringGroup}.filter`)}
        options={FILTERS}
        getLabel={(option) => t(`logs.${option}`)}
        value={filter}
        onChange={onFilterChange}
      />
      {rows.map(({ item, entries }) => (
        <LogItemCard
          key={item.id}
          item={item}
          pathname={LOG_ROUTES[kind.name].item}
          dates={listDates(range)}
          times={entries.map(kind.getTime)}
          {...getFace(item)}
        />
      ))}
      {rows.length === 0 && (
        <EmptyState
          title={t(isArchived ? 'logs.noArchivedTitle' : `${stringGroup}.noActiveTitle`)}
          message={t(`${stringGroup}.${isArchived ? 'noArchivedMessage' : 'emptyMessage'}`)}
        />
      )}
    </>
  );
}
