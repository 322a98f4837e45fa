import type { TFunction } from 'i18next';

import type { BodyArea, BodySide, MidlinePart, PairedPart, WHOLE_BODY } from './bodyRegions';

/** One area, or both sides of a paired part. */
export interface BodyAreaGroup {
  label: string;
  areas: BodyArea[];
}

function parsePairedArea(area: BodyArea): { part: PairedPart; side: BodySide } | null {
  const [, part, side] = /^(.+)_(left|right)$/.exec(area) ?? [];
  return part ? { part: part as PairedPart, side: side as BodySide } : null;
}

export function getBodyAreaLabel(t: TFunction, area: BodyArea): string {
  const paired = parsePairedArea(area);
  return paired
    ? t(`body.paired.${paired.part}.${paired.side}`)
    : t(`body.unpaired.${area as MidlinePart | typeof WHOLE_BODY}`);
}

/** Keeps the order of `areas`, and merges the two sides of a part into one group. */
export function groupBodyAreas(t: TFunction, areas: readonly BodyArea[]): BodyAreaGroup[] {
  const groups = new Map<string, BodyAreaGroup>();
  for (const area of areas) {
    const part = parsePairedArea(area)?.part;
    const otherSide = part && groups.get(part);
    groups.set(
      part ?? area,
      otherSide
        ? { label: t(`body.paired.${part}.both`), areas: [...otherSide.areas, area] }
        : { label: getBodyAreaLabel(t, area), areas: [area] },
    );
  }
  return [...groups.values()];
}

/** Returns a list such as "Right knee, lower back". */
export function describeBodyAreas(t: TFunction, areas: readonly BodyArea[]): string {
  return groupBodyAreas(t, areas)
    .map(({ label }, index) => (index === 0 ? label : label.toLowerCase()))
    .join(t('common.listSeparator'));
}
