import { containsJapanese } from '@content/containsJapanese';
import type { Language } from '@content/strings';
import type { TextStyle } from 'react-native';

import { FONT_FAMILIES } from './fonts';

const TEXT_VARIANTS = {
  display: { fontSize: 48, lineHeight: 60, weight: 'bold' },
  headline: { fontSize: 28, lineHeight: 36, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  reading: { fontSize: 26, lineHeight: 38, weight: 'semibold' },
  lead: { fontSize: 18, lineHeight: 28, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  bodyStrong: { fontSize: 16, lineHeight: 24, weight: 'semibold' },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * Japanese text takes the Japanese font in either UI, because Android's fallback draws Chinese
 * forms. A bare number takes the Latin font, whose narrower digits fit the grids and axes.
 */
function getFontLanguage(text: unknown, uiLanguage: Language): Language {
  if (typeof text === 'number') return 'en';
  return typeof text === 'string' && containsJapanese(text) ? 'ja' : uiLanguage;
}

export function getTextStyle(variant: TextVariant, language: Language, text: unknown): TextStyle {
  const { fontSize, lineHeight, weight } = TEXT_VARIANTS[variant];
  return {
    fontSize,
    lineHeight,
    fontFamily: FONT_FAMILIES[getFontLanguage(text, language)][weight],
  };
}

/** The size of body text at iOS's largest setting. */
const LARGEST_BODY_SIZE = 53;

/** Any text can double. Beyond that, it stops at the largest body size, so its words fit. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(2, LARGEST_BODY_SIZE / TEXT_VARIANTS[variant].fontSize);
}
