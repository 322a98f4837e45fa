import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { countOnDate, type LogEntry, type LogItem, type LogKind } from '@/lib/logs/logKind';
import { joinDetails } from '@/lib/text/joinDetails';
import { addDaysToDate, getMonthRange } from '@/lib/time/calendar';
import { getLocalDate, type LocalDate } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';

import { DividedList } from '../ui/DividedList';
import { ListRow } from '../ui/ListRow';
import { QuerySection } from '../ui/QuerySection';
import { SectionHeading } from '../ui/SectionHeading';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { CalendarGrid } from '../ui/time/CalendarGrid';
import { CountDayCell } from './CountDayCell';
import { LOG_ROUTES } from './logRoutes';

interface LogHistoryProps<Item extends LogItem, Entry extends LogEntry> {
  kind: LogKind<Item, Entry>;
  itemId: string;
  initialDate: LocalDate;
}

/** A month calendar above the entries of the selected day. */
export function LogHistory<Item extends LogItem, Entry extends LogEntry>({
  kind,
  itemId,
  initialDate,
}: LogHistoryProps<Item, Entry>): ReactNode {
  const { t } = useTranslation();
  const { getRelativeLabel, getTimestampLabel } = useDateLabels();
  const today = useToday();
  const [month, setMonth] = useState(() => getMonthRange(initialDate));
  const [chosenDate, setChosenDate] = useState<LocalDate | undefined>(initialDate);
  const result = useDatabaseQuery({
    key: [`${kind.name}History`, itemId, month],
    read: (reader) => kind.listItemEntries(reader, itemId, month),
  });
  const times = result.data?.map(kind.getTime) ?? [];
  // Another month opens on its latest day with an entry.
  const selectedDate = chosenDate ?? times.map(getLocalDate).at(-1);

  function stepMonth(step: 1 | -1): void {
    setMonth(getMonthRange(addDaysToDate(step === 1 ? month.endDate : month.startDate, step)));
    setChosenDate(undefined);
  }

  function renderDay(date: LocalDate): ReactNode {
    const count = countOnDate(times, date);
    return (
      <CountDayCell
        date={date}
        count={count}
        isSelected={date === selectedDate}
        isDisabled={date > today && count === 0}
        onPress={() => setChosenDate(date)}
      />
    );
  }

  function renderEntries(monthEntries: Entry[]): ReactNode {
    const entries = monthEntries.filter(
      (entry) => getLocalDate(kind.getTime(entry)) === selectedDate,
    );
    if (entries.length === 0) {
      const text = selectedDate
        ? t('logs.dayEmpty', { date: getRelativeLabel(selectedDate) })
        : t('logs.monthEmpty');
      return <ThemedText color="textMuted">{text}</ThemedText>;
    }
    return (
      <Surface isList>
        <DividedList>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={getTimestampLabel(kind.getTime(entry))}
              subtitle={joinDetails(t, [...kind.listAmounts(t, entry), entry.note])}
              subtitleLineCount={3}
              onPress={() =>
                router.navigate({ pathname: LOG_ROUTES[kind.name].entry, params: { id: entry.id } })
              }
            />
          ))}
        </DividedList>
      </Surface>
    );
  }

  return (
    <>
      <SectionHeading title={t('logs.history')} />
      <CalendarGrid
        month={month}
        hasNextMonth={month.endDate < today || month.endDate < initialDate}
        onStepMonth={stepMonth}
        renderDay={renderDay}
      />
      <QuerySection title={t('logs.history')} result={result}>
        {renderEntries}
      </QuerySection>
    </>
  );
}
