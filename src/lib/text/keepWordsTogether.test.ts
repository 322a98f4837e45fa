import { keepWordsTogether } from './keepWordsTogether';

/** Marks a word joiner as + and a no-break space as _. */
const markJoins = (text) =>
  keepWordsTogether(text).replaceAll('\u2060', '+').replaceAll('\u00a0', '_');

it.each([
  ['7 h 15 min', '7_h 15_min'],
  ['Sets: 2', 'Sets:_2'],
  ['on Jan 9', 'on Jan_9'],
  ['痛みを記録', '痛+み+を記+録'],
  ['もう一度お試し', 'も+う一+度お+試+し'],
  ['23:45〜5:45', '23:45〜+5:45'],
  ['PDFを作成', 'PDF+を作+成'],
  ['5つ', '5+つ'],
  ['１０回', '１+０+回'],
  ['12時間45分です', '1+2+時+間4+5+分+で+す'],
])('joins %s as %s', (text, expected) => {
  expect(markJoins(text)).toBe(expected);
});

/** Marks each position at which a line can break between two characters as |. */
const markBreaks = (text) =>
  keepWordsTogether(text)
    .replace(/(?<=[^\u2060])(?=[^\u2060])/g, '|')
    .replaceAll('\u2060', '');

it.each([
  '右脚の|付け根',
  '入力して|ください。',
  '記録は|まだ|ありません',
  '機種変更を|すると、',
  '新しい|スマートフォンへの|データ|移行でも',
  'バックアップ|されません。',
  '始められ|ます。',
  '週7日',
  '1月10日の|記録',
  '1か月の|様子',
  'お気に入りにも|残ります。',
  '今日」の|画面',
  'あさから|ず|っ|と|い|たかった',
])('breaks only as in %s', (expected) => {
  expect(markBreaks(expected.replaceAll('|', ''))).toBe(expected);
});
