const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Folds case, character width, katakana and typographic quotes, so that they match each other. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Returns the value of a `search_text` column. No search word contains the newline separator. */
export function buildSearchText(fields: (string | null)[]): string {
  return normalizeSearchText(fields.filter(Boolean).join('\n'));
}
