/** Words that the Japanese labels write in kana, and that a keyboard often converts to kanji. */
export const KANJI_SPELLINGS: Record<string, string> = {
  ひざ: '膝',
  ひじ: '肘',
  おなか: 'お腹',
  おしり: 'お尻',
  すね: '脛',
  もも: '腿',
  かかと: '踵',
  しびれ: '痺れ',
};
