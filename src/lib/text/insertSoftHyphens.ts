const SOFT_HYPHEN = '\u00ad';

/** The words of ten letters or more in the app's English text, and in its users' usual roles. */
const LONG_WORDS = [
  'adver-tising',
  'char-acters',
  'com-ple-tion',
  'com-ple-tions',
  'diffi-cul-ties',
  'encryp-tion',
  'every-thing',
  'facil-ities',
  'favour-ites',
  'health-care',
  'illus-trated',
  'imagin-able',
  'insti-tu-tion',
  'instruc-tions',
  'noti-fi-ca-tions',
  'occu-pa-tional',
  'physio-ther-a-pist',
  'physio-ther-apy',
  'pre-cau-tions',
  'pro-fes-sional',
  'reha-bil-i-ta-tion',
  'repe-ti-tions',
  'sub-scrip-tion',
  'under-stand',
  'unfin-ished',
  'unreach-able',
];

const HYPHENATIONS = new Map(
  LONG_WORDS.map((word) => [word.replaceAll('-', ''), word.replaceAll('-', SOFT_HYPHEN)]),
);

/** The text width that a letter needs, with its share of the margins around a row's text. */
const TEXT_WIDTH_PER_LETTER = 12.5;

/**
 * Marks where those of `LONG_WORDS` may break that are too long for a screen of `textWidth`, in
 * points at 100% text size. React Native has no hyphenation on iOS.
 */
export function insertSoftHyphens(text: string, textWidth: number): string {
  return text.replace(/[A-Za-z][a-z]{9,}/g, (word) => {
    const hyphenated = HYPHENATIONS.get(word.toLowerCase());
    const isTooLong = word.length * TEXT_WIDTH_PER_LETTER > textWidth;
    return hyphenated && isTooLong ? word.charAt(0) + hyphenated.slice(1) : word;
  });
}
