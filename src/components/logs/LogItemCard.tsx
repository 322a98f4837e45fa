import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { countOnDate, type LogItem } from '@/lib/logs/logKind';
import { joinDetails } from '@/lib/text/joinDetails';
import { getLocalDate, type LocalDate, type Timestamp } from '@/lib/time/timestamp';
import { GRID_MAX_FONT_SCALE, radius, spacing } from '@/theme/metrics';

import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { WeekdayLabel } from '../ui/time/WeekdayLabel';

export interface LogItemFace {
  thumbnail: ReactNode;
  details: string[];
  /** A day with at least this many entries is drawn filled. */
  fullCount: number;
}

interface LogItemCardProps extends LogItemFace {
  item: LogItem;
  pathname: '/exercise' | '/medicine';
  dates: LocalDate[];
  /** The times of the item's entries on `dates`. */
  times: Timestamp[];
}

/** An item of a list, over its count on each of the last days. */
export function LogItemCard({
  item,
  pathname,
  dates,
  times,
  thumbnail,
  details,
  fullCount,
}: LogItemCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useLocale();
  // An archived item accepts no entry, so its days would stay empty.
  const hasDays = !item.archived || times.length > 0;
  const days = dates.map((date) => ({ date, count: countOnDate(times, date) }));
  const spokenDays = days
    .filter(({ count }) => count > 0)
    .map(({ date, count }) => `${formatDate(date, 'weekday')} ${t('units.times', { count })}`);

  function renderCount(date: LocalDate, count: number): ReactNode {
    if (count === 0) {
      // A day before the item was added or first recorded is blank, not a gap.
      const isGap = [item.createdAt, ...times].some((time) => getLocalDate(time) <= date);
      return (
        isGap && <View style={[styles.count, styles.gap, { borderColor: colors.controlBorder }]} />
      );
    }
    const isFull = count >= fullCount;
    return (
      <View
        style={[
          styles.count,
          { backgroundColor: isFull ? colors.secondary : colors.secondaryTinted },
        ]}
      >
        <ThemedText
          variant="captionStrong"
          color={isFull ? 'surface' : 'secondary'}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {count}
        </ThemedText>
      </View>
    );
  }

  return (
    <Surface isList>
      <ListRow
        leading={thumbnail}
        title={item.name}
        subtitle={joinDetails(t, details)}
        subtitleLineCount={3}
        onPress={() => router.navigate({ pathname, params: { id: item.id } })}
      />
      {hasDays && (
        <View
          accessible
          role="img"
          aria-label={t('logs.lastSevenDays', {
            days: spokenDays.join(t('common.listSeparator')) || t('common.notRecorded'),
          })}
          style={styles.days}
        >
          {days.map(({ date, count }) => (
            <View key={date} style={styles.day}>
              <WeekdayLabel date={date} />
              {renderCount(date, count)}
            </View>
          ))}
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.md },
  day: { flex: 1, gap: 2 },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 22,
    borderRadius: radius.highlight,
  },
  gap: { borderWidth: 1, borderStyle: 'dashed' },
});
