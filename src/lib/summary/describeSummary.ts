import type { TFunction } from 'i18next';

import type { LabelledText } from '../text/labelledText';
import type { Formatter } from '../time/createFormatter';
import { getClockTime } from '../time/timestamp';
import { type DaySummary, SUMMARY_TEXT_FIELDS } from './daySummaries';

/** Returns the recorded numbers of `summary`, formatted. */
export function listSummaryFigures(
  t: TFunction,
  formatter: Formatter,
  summary: DaySummary,
): LabelledText[] {
  const { sleepMinutes, fatigue, anxiety, steps, walkingMinutes, falls } = summary;
  const formatScore = (score: number): string => t('units.score', { score });
  const figures = [
    ['sleep', sleepMinutes, formatter.formatDuration],
    ['fatigue', fatigue, formatScore],
    ['anxiety', anxiety, formatScore],
    ['steps', steps, formatter.formatInteger],
    ['walking', walkingMinutes, formatter.formatDuration],
    ['falls', falls, (count: number) => t('units.times', { count })],
  ] as const;

  return figures.flatMap(([field, value, format]) =>
    value === null ? [] : [{ label: t(`summary.fields.${field}`), value: format(value) }],
  );
}

export function listSleepTimes(
  t: TFunction,
  formatter: Formatter,
  summary: DaySummary,
): LabelledText[] {
  return (['bedtime', 'wakeTime'] as const).flatMap((field) => {
    const timestamp = summary[field];
    if (timestamp === null) return [];
    const value = formatter.formatTime(getClockTime(timestamp));
    return [{ label: t(`summary.fields.${field}`), value }];
  });
}

export function listSummaryNotes(t: TFunction, summary: DaySummary): LabelledText[] {
  return SUMMARY_TEXT_FIELDS.flatMap((field) => {
    const value = summary[field];
    return value === null ? [] : [{ label: t(`summary.fields.${field}`), value }];
  });
}
