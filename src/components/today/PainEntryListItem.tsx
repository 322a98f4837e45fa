import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { usePainOptions } from '@/hooks/pain/usePainOptions';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { describeBodyAreas } from '@/lib/pain/bodyAreaLabels';
import { listDetailLabels } from '@/lib/pain/describePainEntry';
import type { PainEntry } from '@/lib/pain/painEntries';
import { joinDetails } from '@/lib/text/joinDetails';
import { keepWordsTogether } from '@/lib/text/keepWordsTogether';
import { getClockTime } from '@/lib/time/timestamp';

import { BodyThumbnail } from '../pain/BodyThumbnail';
import { ListRow } from '../ui/ListRow';
import { ScoreBadge } from '../ui/ScoreBadge';
import { ThemedText } from '../ui/ThemedText';

const NOTE_LINE_COUNT = 2;
/** The details include two free-text fields, which can be as long as a note. */
const DETAIL_LINE_COUNT = 4;

export const PainEntryListItem = memo(function PainEntryListItem({
  entry,
}: {
  entry: PainEntry;
}): ReactNode {
  const { t } = useTranslation();
  const options = usePainOptions();
  const isLargeText = useIsLargeText();
  const time = useLocale().formatTime(getClockTime(entry.occurredAt));
  const areas = describeBodyAreas(t, entry.bodyAreas);
  const subtitle = joinDetails(t, [areas, ...listDetailLabels(options, entry)]);
  const hasThumbnail = entry.bodyAreas.length > 0 && !isLargeText;
  const scoreLabel = t('pain.scoreLabel', { score: entry.intensity });

  return (
    <ListRow
      aria-label={[scoreLabel, time, subtitle, entry.note].filter(Boolean).join(', ')}
      leading={<ScoreBadge score={entry.intensity} />}
      title={time}
      // Beside the thumbnail the lines are short at any text size.
      subtitle={keepWordsTogether(subtitle)}
      subtitleLineCount={DETAIL_LINE_COUNT}
      trailing={hasThumbnail ? <BodyThumbnail areas={entry.bodyAreas} /> : undefined}
      onPress={() => router.navigate({ pathname: '/pain', params: { id: entry.id } })}
    >
      {entry.note !== null && (
        <ThemedText variant="secondary" numberOfLines={NOTE_LINE_COUNT}>
          {entry.note}
        </ThemedText>
      )}
    </ListRow>
  );
});
