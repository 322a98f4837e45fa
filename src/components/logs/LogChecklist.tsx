import { Fragment, type ReactNode } from 'react';

import type { ItemEntries, LogItem } from '@/lib/logs/logKind';

import { DividedList } from '../ui/DividedList';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';

interface LogChecklistProps<Row> {
  title: string;
  accessory?: ReactNode;
  rows: Row[];
  isLaterDay: boolean;
  /** The one quiet row that is shown instead while there is nothing to tick off. */
  invitation: { icon: IconName; subtitle: string; onPress: () => void };
  renderRow: (row: Row) => ReactNode;
}

/** The active items of a day, and the archived ones that have an entry on it. */
export function LogChecklist<Row extends ItemEntries<LogItem, unknown>>({
  title,
  accessory,
  rows,
  isLaterDay,
  invitation,
  renderRow,
}: LogChecklistProps<Row>): ReactNode {
  const shownRows = rows.filter(
    ({ item, entries }) => entries.length > 0 || !(item.archived || isLaterDay),
  );

  if (shownRows.length === 0) {
    return (
      !isLaterDay && (
        <Surface isList>
          <ListRow title={title} {...invitation} />
        </Surface>
      )
    );
  }
  return (
    <Surface isList title={title} accessory={accessory}>
      <DividedList>
        {shownRows.map((row) => (
          <Fragment key={row.item.id}>{renderRow(row)}</Fragment>
        ))}
      </DividedList>
    </Surface>
  );
}
