import { memo, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useAreaSetChoice } from '@/hooks/pain/useAreaSetChoice';
import { usePainOptions } from '@/hooks/pain/usePainOptions';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { omitItems } from '@/lib/forms/selection';
import type { PainForm } from '@/lib/pain/painForm';
import { listOptionLabels } from '@/lib/pain/painOptions';
import { RECENT_AREA_SETS_QUERY } from '@/lib/queries/sharedQueries';
import { spacing } from '@/theme/metrics';

import { DividedList } from '../ui/DividedList';
import { Surface } from '../ui/Surface';
import { AreaSetOption } from './AreaSetOption';

export const SameAsBefore = memo(function SameAsBefore({
  form,
}: {
  form: UseFormReturn<PainForm>;
}): ReactNode {
  const { data: areaSets = [] } = useDatabaseQuery(RECENT_AREA_SETS_QUERY);
  const { t } = useTranslation();
  const options = usePainOptions();
  const isList = useIsLargeText() || areaSets.length === 1;
  const { chosenIndex, toggleAreaSet } = useAreaSetChoice(form);
  if (areaSets.length === 0) return null;

  const removedCodes = options.filter(({ isRemoved }) => isRemoved).map(({ code }) => code);

  const items = areaSets.map(({ bodyAreas, sensations: recordedSensations }, index) => {
    const sensations = omitItems(recordedSensations, removedCodes);
    return (
      <AreaSetOption
        key={index}
        layout={isList ? 'row' : 'card'}
        areas={bodyAreas}
        sensationLabels={listOptionLabels(options, sensations)}
        isChosen={index === chosenIndex}
        onPress={() => toggleAreaSet(index, { bodyAreas, sensations })}
      />
    );
  });

  return (
    <Surface title={t('pain.sameAsBefore')} isList={isList}>
      {isList ? <DividedList>{items}</DividedList> : <View style={styles.cards}>{items}</View>}
    </Surface>
  );
});

const styles = StyleSheet.create({ cards: { flexDirection: 'row', gap: spacing.sm } });
