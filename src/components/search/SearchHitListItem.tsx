import { EXAMPLE_TEXTS } from '@content/questionExamples';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateLabels } from '@/hooks/time/useDateLabels';
import { useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import { highlightMatches } from '@/lib/search/highlight';
import type { SearchHit, SearchType } from '@/lib/search/searchSources';
import { spacing } from '@/theme/metrics';

import { Icon } from '../ui/Icon';
import { ScoreBadge } from '../ui/ScoreBadge';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { HighlightedText } from './HighlightedText';

const PATHNAMES = {
  pain: '/pain',
  exercise: '/exercise',
  completion: '/exercise/completion',
  medicine: '/medicine',
  dose: '/medicine/dose',
  question: '/questions/edit',
  template: '/questions/template',
  provider: '/providers/edit',
} as const;

interface SearchHitListItemProps {
  type: SearchType;
  hit: SearchHit;
  words: string[];
}

export function SearchHitListItem({ type, hit, words }: SearchHitListItemProps): ReactNode {
  const { t } = useTranslation();
  const { getRelativeLabel, getTimestampLabel } = useDateLabels();
  const isVeryLargeText = useIsVeryLargeText();
  const { id, name, time, score } = hit;
  const timeLabel = time && (type === 'summary' ? getRelativeLabel(time) : getTimestampLabel(time));
  const nameSpans = name === null ? [] : highlightMatches(name, words);
  const matchingLines = hit.texts
    .map((text) => highlightMatches(text, words))
    .filter((spans) => spans.some(({ isMatch }) => isMatch));
  const lines = [...hit.details.map((text) => highlightMatches(text, words)), ...matchingLines];
  const spokenTexts = [nameSpans, ...lines].map((spans) => spans.map(({ text }) => text).join(''));
  const scoreLabel = score !== undefined && t('pain.scoreLabel', { score });
  const badge = score !== undefined && <ScoreBadge score={score} size="small" />;

  function openRecord(): void {
    if (type === 'summary') router.navigate({ pathname: '/summary', params: { date: id } });
    else if (EXAMPLE_TEXTS.has(id)) router.navigate('/questions/templates');
    else router.navigate({ pathname: PATHNAMES[type], params: { id } });
  }

  return (
    <Touchable
      aria-label={[scoreLabel, timeLabel, ...spokenTexts].filter(Boolean).join(', ')}
      onPress={openRecord}
    >
      <Surface style={styles.row}>
        {!isVeryLargeText && badge}
        <View style={styles.text}>
          {isVeryLargeText && <View style={styles.stackedBadge}>{badge}</View>}
          {timeLabel !== null && <ThemedText variant="bodyStrong">{timeLabel}</ThemedText>}
          {name !== null && <HighlightedText variant="bodyStrong" spans={nameSpans} />}
          {lines.map((spans, index) => (
            <HighlightedText key={index} variant="secondary" spans={spans} />
          ))}
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-forward" color="textMuted" size={20} />
        </View>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: spacing.md },
  text: { flex: 1 },
  stackedBadge: { alignSelf: 'flex-start' },
  chevron: { alignSelf: 'center' },
});
