import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { usePainOptions } from '@/hooks/pain/usePainOptions';
import { describeBodyAreas } from '@/lib/pain/bodyAreaLabels';
import { listDetailLabels } from '@/lib/pain/describePainEntry';
import type { PainEntry } from '@/lib/pain/painEntries';
import { getClockTime } from '@/lib/time/timestamp';

import { ListRow } from '../ui/ListRow';
import { ScoreBadge } from '../ui/ScoreBadge';
import { ThemedText } from '../ui/ThemedText';

export const PainEntryListItem = memo(function PainEntryListItem({
  entry,
}: {
  entry: PainEntry;
}): ReactNode {
  const { t } = useTranslation();
  const options = usePainOptions();
  const time = useLocale().formatTime(getClockTime(entry.occurredAt));
  const areas = describeBodyAreas(t, entry.bodyAreas);
  const details = listDetailLabels(options, entry);
  const title = areas || time;
  const subtitle = (areas ? [time, ...details] : details).join(t('common.detailSeparator'));
  const scoreLabel = t('pain.scoreLabel', { score: entry.intensity });

  return (
    <ListRow
      aria-label={[scoreLabel, title, subtitle, entry.note].filter(Boolean).join(', ')}
      leading={<ScoreBadge score={entry.intensity} />}
      title={title}
      subtitle={subtitle}
      onPress={() => router.navigate({ pathname: '/pain', params: { id: entry.id } })}
    >
      {entry.note !== null && <ThemedText variant="secondary">{entry.note}</ThemedText>}
    </ListRow>
  );
});
