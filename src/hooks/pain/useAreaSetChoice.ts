import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { omitItems } from '@/lib/forms/selection';
import type { PainForm } from '@/lib/pain/painForm';
import type { AreaSet } from '@/lib/pain/recentAreaSets';

interface AreaSetChoice {
  /** Null when no set is chosen, or when one of its areas has since been deselected. */
  chosenIndex: number | null;
  toggleAreaSet: (index: number, areaSet: AreaSet) => void;
}

const EMPTY_SET: AreaSet = { bodyAreas: [], sensations: [] };

function subtractAreaSet(areaSet: AreaSet, omitted: AreaSet): AreaSet {
  return {
    bodyAreas: omitItems(areaSet.bodyAreas, omitted.bodyAreas),
    sensations: omitItems(areaSet.sensations, omitted.sensations),
  };
}

/**
 * Adds one set at a time to `form`. Choosing it again, or choosing another, removes only what it
 * added, so the areas and sensations that the user selected one by one stay.
 */
export function useAreaSetChoice(form: UseFormReturn<PainForm>): AreaSetChoice {
  const [choice, setChoice] = useState<{ index: number; areaSet: AreaSet; added: AreaSet }>();
  const bodyAreas = useWatch({ control: form.control, name: 'bodyAreas' });
  const isIntact = choice?.areaSet.bodyAreas.every((area) => bodyAreas.includes(area));
  const chosenIndex = choice && isIntact ? choice.index : null;

  function toggleAreaSet(index: number, areaSet: AreaSet): void {
    const isUndo = index === chosenIndex;
    const kept = subtractAreaSet(form.getValues(), choice?.added ?? EMPTY_SET);
    const added = isUndo ? EMPTY_SET : subtractAreaSet(areaSet, kept);
    form.setValue('bodyAreas', [...kept.bodyAreas, ...added.bodyAreas], { shouldDirty: true });
    form.setValue('sensations', [...kept.sensations, ...added.sensations], { shouldDirty: true });
    setChoice(isUndo ? undefined : { index, areaSet, added });
  }

  return { chosenIndex, toggleAreaSet };
}
