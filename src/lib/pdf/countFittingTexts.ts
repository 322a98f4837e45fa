import { containsJapanese } from '@content/containsJapanese';

import { sumValues } from '../report/statistics';

/** Estimates the printed lines of `text`. `lineWidth` is in Latin characters; Japanese ones count 2. */
export function estimateLineCount(text: string, lineWidth: number): number {
  const lineCounts = text.split('\n').map((line) => {
    const width = line.length * (containsJapanese(line) ? 2 : 1);
    return Math.max(1, Math.ceil(width / lineWidth));
  });
  return sumValues(lineCounts);
}

/** Returns how many of the leading `texts` fit whole within `maxLineCount` lines. */
export function countFittingTexts(
  texts: string[],
  lineWidth: number,
  maxLineCount: number,
): number {
  let lineCount = 0;
  for (const [index, text] of texts.entries()) {
    lineCount += estimateLineCount(text, lineWidth);
    if (lineCount > maxLineCount) return index;
  }
  return texts.length;
}
