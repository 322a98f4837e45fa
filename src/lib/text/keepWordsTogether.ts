import { containsJapanese } from '@content/containsJapanese';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';
/** The shortest line holds about this many characters, so a longer phrase has to break. */
const MAX_PHRASE_LENGTH = 6;

const KANJI = '一-鿿々';
const KATAKANA = 'ァ-ヺー';
const HIRAGANA = 'ぁ-ゖ';
const DIGIT = '0-9０-９';
const STEM = `[${KANJI}${KATAKANA}]`;
/** A stem can continue after the hiragana that ends a verb, as in 付け根, and in お気に入り. */
const COMPOUND_STEM = `${STEM}+(?:[きけちびみり][${KANJI}]+|に入)?`;
/** Any hiragana but the honorific prefix of the next word. */
const ENDING = `(?:(?![おご][${KANJI}])[${HIRAGANA}])`;

/** A word with its honorific prefix or its number, and the hiragana and punctuation that follow it. */
const JAPANESE_PHRASE = new RegExp(
  `(?:[おご]?(?:[週計]?[${DIGIT}]+か?)?${COMPOUND_STEM}${ENDING}*|${ENDING}+)(?:[、。]|[」）]${ENDING}*)?`,
  'g',
);

/** Where a long phrase may break, from the most natural position to the least. */
const BREAK_POSITIONS = [
  // After a particle.
  `(?<=を|${STEM}[はの]|${STEM}{2}[がにと])(?=[${HIRAGANA}]{3})`,
  // Before a common word that is written in hiragana.
  '(?<=..)(?=ください|ありま|できま|いただ|でした|です|こと|とき|ため|よう|まだ|すでに)|(?<=て)(?=いま)',
  // After a noun.
  `(?<=${STEM}{2})(?=[かさしすそだでとなにへ][${HIRAGANA}]{2})|(?<=[${KATAKANA}]{2})(?=[${KANJI}]{2})`,
  // Before a polite ending.
  '(?=ます。|ません|ました)',
  // Anywhere but near either end.
  `(?<=.{4})(?=[${HIRAGANA}${KANJI}].{3})|(?<=[${KATAKANA}]{6})(?=[${KATAKANA}]{4})`,
].map((pattern) => new RegExp(pattern));

function joinPhrase(phrase: string, breakPositions: RegExp[]): string {
  const [breakPosition, ...fallbacks] = breakPositions;
  if (phrase.length <= MAX_PHRASE_LENGTH || !breakPosition) return [...phrase].join(WORD_JOINER);
  return phrase
    .split(breakPosition)
    .map((part) => joinPhrase(part, fallbacks))
    .join('');
}

/**
 * Inserts invisible characters that keep a number with its unit or month, and a Japanese word with its
 * ending. Line breaking otherwise allows a break between any two Japanese characters.
 */
export function keepWordsTogether(text: string): string {
  const spaced = text
    .replace(/(\d) (?=[A-Za-z])/g, `$1${NO_BREAK_SPACE}`)
    .replace(/(\b[A-Z][a-z]{2}) (?=\d)/g, `$1${NO_BREAK_SPACE}`)
    .replace(/: (?=\d+( |$))/g, `:${NO_BREAK_SPACE}`)
    .replace(/(:\d\d〜|\d月)(?=\d)/g, `$1${WORD_JOINER}`)
    // A particle after a Latin word, and the counter つ after its number.
    .replace(/([A-Za-z](?=[がでとにのはへもを])|\d(?=つ))/g, `$1${WORD_JOINER}`);
  if (!containsJapanese(text)) return spaced;
  return spaced.replace(JAPANESE_PHRASE, (phrase) => joinPhrase(phrase, BREAK_POSITIONS));
}
