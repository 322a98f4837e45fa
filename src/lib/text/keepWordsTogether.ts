import { containsJapanese } from '@content/containsJapanese';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';
/** The shortest line holds about this many characters, so a longer phrase has to break. */
const MAX_PHRASE_LENGTH = 6;
const MIN_LAST_LINE_LENGTH = 3;

/** A word with its honorific prefix or its number, and the hiragana and punctuation that follow it. */
const JAPANESE_PHRASE =
  /[おご]?\d*[一-鿿々ァ-ヺー]+(?:(?![おご][一-鿿])[ぁ-ゖ])*[、。]?|[ぁ-ゖ]+[、。]?/g;

function joinPhrase(phrase: string): string {
  const start = phrase.length > MAX_PHRASE_LENGTH ? phrase.length - MIN_LAST_LINE_LENGTH : 0;
  const head = phrase.slice(0, start).replace(/\d/g, `$&${WORD_JOINER}`);
  return head + [...phrase.slice(start)].join(WORD_JOINER);
}

/**
 * Inserts invisible characters that keep a number with its unit or month, and a Japanese word with its
 * ending. Line breaking otherwise allows a break between any two Japanese characters.
 */
export function keepWordsTogether(text: string): string {
  const spaced = text
    .replace(/(\d) (?=[A-Za-z])/g, `$1${NO_BREAK_SPACE}`)
    .replace(/(\b[A-Z][a-z]{2}) (?=\d)/g, `$1${NO_BREAK_SPACE}`)
    .replace(/ (?=[·・])/g, NO_BREAK_SPACE);
  return containsJapanese(text) ? spaced.replace(JAPANESE_PHRASE, joinPhrase) : spaced;
}
