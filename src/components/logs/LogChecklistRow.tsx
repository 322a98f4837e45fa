import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAddLogEntry } from '@/hooks/logs/useAddLogEntry';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import { useRepeatGuard } from '@/hooks/ui/useRepeatGuard';
import type { LogEntry, LogItem, LogKind } from '@/lib/logs/logKind';
import { joinDetails } from '@/lib/text/joinDetails';
import type { LocalDate } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';

import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { startRecord } from '../ui/time/startRecord';
import { Touchable } from '../ui/Touchable';
import { LOG_ROUTES } from './logRoutes';

interface LogChecklistRowProps<Item extends LogItem, Entry extends LogEntry> {
  kind: LogKind<Item, Entry>;
  item: Item;
  date: LocalDate;
  title: string;
  details: string[];
  /** The face of the add button. */
  children: ReactNode;
}

/** An item on Today. Its button always adds one entry, and the rest of the row opens the item. */
export function LogChecklistRow<Item extends LogItem, Entry extends LogEntry>({
  kind,
  item,
  date,
  title,
  details,
  children,
}: LogChecklistRowProps<Item, Entry>): ReactNode {
  const { t } = useTranslation();
  const { appendDateUnlessToday } = useDateLabels();
  const isVeryLargeText = useIsVeryLargeText();
  const today = useToday();
  const addEntry = useAddLogEntry(kind, item);
  const runThrottled = useRepeatGuard();
  const { id, name, archived } = item;

  return (
    <Row style={isVeryLargeText && styles.stacked}>
      <Touchable
        aria-label={appendDateUnlessToday(t(`${kind.name}s.addLabel`, { name }), date)}
        disabled={archived || date > today}
        onPress={() => runThrottled(() => startRecord(name, date, addEntry))}
        style={styles.button}
      >
        <View aria-hidden>{children}</View>
      </Touchable>
      <ListRow
        title={title}
        subtitle={joinDetails(t, [...details, archived && t('logs.archived')])}
        subtitleLineCount={3}
        onPress={() =>
          router.navigate({
            pathname: LOG_ROUTES[kind.name].item,
            params: date === today ? { id } : { id, date },
          })
        }
        style={!isVeryLargeText && styles.details}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Level with the first line of the row, however long that is.
  button: { alignSelf: 'flex-start', marginVertical: 8 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  details: { flex: 1 },
});
