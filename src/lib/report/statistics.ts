import type { PainEntry } from '../pain/painEntries';

export interface PainStatistics {
  entryCount: number;
  /** Null without entries. */
  mean: number | null;
  highest: number | null;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Rounds half up. Scaling before dividing keeps a mean such as 87 / 20 = 4.35 exact. */
export function calculateMean(values: number[], decimalCount: 0 | 1): number | null {
  const scale = 10 ** decimalCount;
  return values.length === 0
    ? null
    : Math.round((sumValues(values) * scale) / values.length) / scale;
}

export function formatMean(mean: number): string {
  return mean.toFixed(1);
}

export function calculatePainStatistics(entries: PainEntry[]): PainStatistics {
  const intensities = entries.map((entry) => entry.intensity);
  return {
    entryCount: entries.length,
    mean: calculateMean(intensities, 1),
    highest: entries.length === 0 ? null : Math.max(...intensities),
  };
}
