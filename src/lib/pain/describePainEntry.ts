import type { TFunction } from 'i18next';

import type { PainEntry } from './painEntries';

export function listSensationLabels(t: TFunction, entry: PainEntry): string[] {
  return entry.sensations.map((code) => t(`sensationsShort.${code}`));
}

/** Returns the labels of the selected contexts, followed by the free text. */
export function listContextLabels(t: TFunction, entry: PainEntry): string[] {
  const labels = entry.contexts.map((code): string => t(`contexts.${code}`));
  return entry.contextOther ? [...labels, entry.contextOther] : labels;
}

/** Returns the labels of the selected factors, followed by the free text. */
export function listFactorLabels(t: TFunction, entry: PainEntry): string[] {
  const labels = entry.factors.map((code): string => t(`factors.${code}`));
  return entry.factorOther ? [...labels, entry.factorOther] : labels;
}

export function listDetailLabels(t: TFunction, entry: PainEntry): string[] {
  return [
    ...listSensationLabels(t, entry),
    ...listContextLabels(t, entry),
    ...listFactorLabels(t, entry),
  ];
}
