import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { LogEntry, LogItem, LogKind } from '@/lib/logs/logKind';
import { getLocalDate, type Timestamp } from '@/lib/time/timestamp';

import { useWrite } from '../database/useWrite';
import { useDateLabels } from '../time/useDateLabels';

/** Returns a function that records one entry of `item`, by default now, with Undo. */
export function useAddLogEntry<Item extends LogItem, Entry extends LogEntry>(
  kind: LogKind<Item, Entry>,
  item: Item,
): (time?: Timestamp) => void {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { appendDateUnlessToday } = useDateLabels();
  const runWrite = useWrite();

  return (time = clock.getNow()) => {
    const entry = kind.buildEntry(item, createId(), time);
    void runWrite((transaction) => kind.saveEntries(transaction, [entry]), {
      message: appendDateUnlessToday(t(`${kind.name}s.recorded`), getLocalDate(time)),
      undo: (transaction) => kind.deleteEntry(transaction, entry.id),
    });
  };
}
