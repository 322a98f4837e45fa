/** Rounds half up to one decimal with integer arithmetic only. Null below `minCount` values. */
export function calculateExpectedMean(values: number[], minCount = 1): number | null {
  let sum = 0;
  for (const value of values) sum += value;
  const count = values.length;
  return count < minCount ? null : Math.floor((20 * sum + count) / (2 * count)) / 10;
}
