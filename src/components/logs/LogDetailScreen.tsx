import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/hooks/database/useWrite';
import { useAddLogEntry } from '@/hooks/logs/useAddLogEntry';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { useRepeatGuard } from '@/hooks/ui/useRepeatGuard';
import type { LogEntry, LogItem, LogKind } from '@/lib/logs/logKind';
import { isLocalDate } from '@/lib/time/calendar';
import { toStartTimeParams } from '@/lib/time/recordTime';
import type { LocalDate, Timestamp } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { RecordLoader } from '../ui/screen/RecordLoader';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { startRecord } from '../ui/time/startRecord';
import { LogHistory } from './LogHistory';
import { LOG_ROUTES } from './logRoutes';

interface LogDetailScreenProps<Item extends LogItem, Entry extends LogEntry> {
  kind: LogKind<Item, Entry>;
  editLabel: string;
  /** Renders what the user entered about the item, above its history. */
  children: (item: Item) => ReactNode;
}

function LogDetail<Item extends LogItem, Entry extends LogEntry>({
  kind,
  editLabel,
  children,
  item,
  openedDate,
}: LogDetailScreenProps<Item, Entry> & { item: Item; openedDate: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { appendDateUnlessToday } = useDateLabels();
  const today = useToday();
  const runWrite = useWrite();
  const addEntry = useAddLogEntry(kind, item);
  const runThrottled = useRepeatGuard();
  const [startCount, setStartCount] = useState(0);
  const routes = LOG_ROUTES[kind.name];
  const recordDate = openedDate < today ? openedDate : today;

  function startEntry(onStart: (time?: Timestamp) => void): void {
    setStartCount(startCount + 1);
    startRecord(item.name, recordDate, onStart);
  }

  function openEntryEditor(time?: Timestamp): void {
    router.navigate({
      pathname: routes.entry,
      params: { parentId: item.id, ...toStartTimeParams(time) },
    });
  }

  function restoreItem(): void {
    void runWrite((transaction) => kind.saveItem(transaction, { ...item, archived: false }), {
      message: t('logs.restored'),
    });
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      label={editLabel}
      onPress={() => router.navigate({ pathname: routes.itemEditor, params: { id: item.id } })}
    />
  );
  const mainButton = item.archived ? (
    <Button icon="refresh" label={t('logs.restore')} onPress={() => runThrottled(restoreItem)} />
  ) : (
    <Button
      icon="checkmark"
      label={appendDateUnlessToday(t(`${kind.name}s.add`), recordDate)}
      onPress={() => runThrottled(() => startEntry(addEntry))}
    />
  );

  return (
    <Screen header={<ScreenHeader trailing={editButton} />} footer={mainButton}>
      <ScrollContent>
        {children(item)}
        {!item.archived && (
          <Button
            variant="outlined"
            icon="pencil-outline"
            label={t(`${kind.name}s.addWithNote`)}
            onPress={() => startEntry(openEntryEditor)}
          />
        )}
        {/* The key returns the calendar to the day on which a new entry will appear. */}
        <LogHistory
          key={`${openedDate}-${startCount}`}
          kind={kind}
          itemId={item.id}
          initialDate={startCount > 0 ? recordDate : openedDate}
        />
      </ScrollContent>
    </Screen>
  );
}

/** An exercise or a medicine. The `date` parameter is the day it was opened from, unless today. */
export function LogDetailScreen<Item extends LogItem, Entry extends LogEntry>(
  props: LogDetailScreenProps<Item, Entry>,
): ReactNode {
  const { id = '', date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const { kind } = props;
  const today = useToday();

  return (
    <RecordLoader
      isLive
      queryKey={[`${kind.name}Item`, id]}
      read={(reader) => kind.getItem(reader, id)}
    >
      {(item) => <LogDetail {...props} item={item} openedDate={isLocalDate(date) ? date : today} />}
    </RecordLoader>
  );
}
