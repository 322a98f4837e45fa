import { memo, type ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePainOptions } from '@/hooks/pain/usePainOptions';
import { mergeItems } from '@/lib/forms/selection';
import { describeBodyAreas } from '@/lib/pain/bodyAreaLabels';
import type { PainEntry } from '@/lib/pain/painEntries';
import type { PainForm } from '@/lib/pain/painForm';
import { listOptionLabels } from '@/lib/pain/painOptions';

import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';

interface SameAsLastRowProps {
  form: UseFormReturn<PainForm>;
  lastEntry: PainEntry;
}

/** Adds the areas and sensations of `lastEntry` to those already chosen. */
export const SameAsLastRow = memo(function SameAsLastRow({
  form,
  lastEntry,
}: SameAsLastRowProps): ReactNode {
  const { t } = useTranslation();
  const options = usePainOptions();
  const [bodyAreas, sensations] = useWatch({
    control: form.control,
    name: ['bodyAreas', 'sensations'],
  });
  const mergedAreas = mergeItems(bodyAreas, lastEntry.bodyAreas);
  const mergedSensations = mergeItems(sensations, lastEntry.sensations);
  const isApplied =
    mergedAreas.length === bodyAreas.length && mergedSensations.length === sensations.length;

  return (
    <Surface isList isTinted>
      <ListRow
        icon={isApplied ? 'checkmark-circle' : 'repeat'}
        title={t('pain.sameAsLast')}
        subtitle={[
          describeBodyAreas(t, lastEntry.bodyAreas),
          ...listOptionLabels(options, lastEntry.sensations),
        ]
          .filter(Boolean)
          .join(t('common.detailSeparator'))}
        actionLabel={t(isApplied ? 'pain.used' : 'pain.use')}
        onPress={() => {
          form.setValue('bodyAreas', mergedAreas, { shouldDirty: true });
          form.setValue('sensations', mergedSensations, { shouldDirty: true });
        }}
      />
    </Surface>
  );
});
