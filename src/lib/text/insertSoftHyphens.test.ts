import { QUESTION_EXAMPLES } from '@content/questionExamples';
import { STRINGS } from '@content/strings';

import { insertSoftHyphens } from './insertSoftHyphens';

const LARGEST_TEXT_WIDTH = 390 / 3.57;

function listTexts(table) {
  return typeof table === 'string' ? [table] : Object.values(table).flatMap(listTexts);
}

it.each([
  ['My physiotherapist.', 'My physio-ther-a-pist.'],
  ['Instructions', 'Instruc-tions'],
  ['Acetaminophen', 'Acetaminophen'],
  ['PRECAUTIONS', 'PRECAUTIONS'],
])('hyphenates %s as %s', (text, expected) => {
  expect(insertSoftHyphens(text, LARGEST_TEXT_WIDTH).replaceAll('\u00ad', '-')).toBe(expected);
});

it('leaves whole a word that fits a line', () => {
  expect(insertSoftHyphens('subscription physiotherapist', 320 / 2).replaceAll('\u00ad', '-')).toBe(
    'subscription physio-ther-a-pist',
  );
});

it("leaves no ten letters without a break in the app's own text", () => {
  const text = listTexts([STRINGS.en, QUESTION_EXAMPLES])
    .join(' ')
    .replace(/{{.*?}}/g, '');
  expect(insertSoftHyphens(text, LARGEST_TEXT_WIDTH).match(/[a-z]{10,}/gi)).toBeNull();
});
