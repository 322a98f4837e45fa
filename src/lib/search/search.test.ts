import { createI18n } from '@/i18n/createI18n';

import { createTestDevice } from '../../../test/support/createTestDevice';
import {
  createCompletion,
  createCustomOption,
  createDose,
  createEntry,
  createExercise,
  createMedicine,
  createQuestion,
  createSummary,
  PROVIDERS,
  storeRecords,
  t,
} from '../../../test/support/records';
import { EXERCISE_TEXT_FIELDS } from '../exercises/exercises';
import { deletePainEntry } from '../pain/painEntries';
import { listPainOptions } from '../pain/painOptions';
import { SUMMARY_TEXT_FIELDS } from '../summary/daySummaries';
import { highlightMatches } from './highlight';
import { buildOptionCatalog } from './optionCatalog';
import { type SearchGroup, searchRecords } from './searchRecords';
import { listHighlightWords, parseSearchTerms } from './searchTerms';

const options = listPainOptions('en', [createCustomOption({ removed: true })]);
const catalog = buildOptionCatalog(t, [t, createI18n('ja').t], options);
let device;

beforeEach(() => {
  device = createTestDevice();
});

function findGroups(input: string): Promise<SearchGroup[]> {
  const terms = parseSearchTerms(input, catalog);
  return searchRecords(device.services.database, {
    t,
    language: 'en',
    options,
    terms,
    getLimit: () => 5,
  });
}

async function findTypes(input: string): Promise<string[]> {
  return (await findGroups(input)).map(({ type }) => type);
}

async function isEntryFound(fields, input) {
  await storeRecords(device, { entries: [createEntry(fields)] });
  return (await findTypes(input)).includes('pain');
}

it.each([
  [{ note: '駅の階段で痛んだ' }, '階段'],
  [{ note: 'Station STAIRS' }, 'ｓｔａｉｒ'],
  [{ note: 'ガーデニング' }, 'がーでにんぐ'],
  [{ note: 'ガーデニング' }, 'ｶﾞｰﾃﾞﾆﾝｸﾞ'],
  [{ note: 'Couldn’t sleep' }, "couldn't"],
  [{ note: '50% of a_b "c"' }, '% a_b "c"'],
  [{ contexts: ['stairs'] }, 'stairs'],
  [{ contexts: ['stairs'] }, '階段'],
  [{ contexts: ['walking'] }, '歩行'],
  [{ contexts: ['resting'] }, '安静時'],
  [{ sensations: ['electric'] }, '電気が走る'],
  [{ sensations: ['burning'] }, '焼ける'],
  [{ factors: ['lack_of_sleep'] }, 'lack of sleep'],
  [{ factors: ['custom_option'] }, 'FOG'],
  [{ bodyAreas: ['front_knee_right'] }, '右膝'],
  [{ bodyAreas: ['front_knee_left', 'front_knee_right'] }, 'both knees'],
  [{ contexts: ['stairs'], note: 'At the station' }, ' station　階段 '],
])('finds %j by %p', async (fields, input) => {
  expect(await isEntryFound(fields, input)).toBe(true);
});

it.each([
  [{ note: 'Anything' }, '%'],
  [{ note: 'axb' }, 'a_b'],
  [{ note: 'Anything' }, "' OR 1 --"],
  [{ note: 'Station' }, 'station stairs'],
  [{ contextOther: 'ab', note: 'cd' }, 'bc'],
  [{ bodyAreas: ['front_knee_right'] }, 'both knees'],
  [{ bodyAreas: ['front_knee_right'] }, 'front_knee'],
  [{ factors: ['custom_option'] }, 'custom'],
  [{ factors: ['custom_option-2'] }, 'fog'],
  [{ note: 'Anything' }, ' '],
])('does not find %j by %p', async (fields, input) => {
  expect(await isEntryFound(fields, input)).toBe(false);
});

describe('a side and a part', () => {
  const MIXED = { bodyAreas: ['front_knee_right', 'front_shoulder_left'] };

  describe.each([
    'left knee',
    'knee left',
    'Left knee pain',
    'pain in my left knee',
    '左膝',
    '左 ひざ',
    'ヒザ　左',
    '左の膝が痛い',
    'ひだりひざ',
    '左 knee',
  ])('%p', (input) => {
    it('finds that area', async () => {
      expect(await isEntryFound({ bodyAreas: ['front_knee_left'] }, input)).toBe(true);
    });

    it('does not take the side from another area', async () => {
      expect(await isEntryFound(MIXED, input)).toBe(false);
    });
  });

  it.each([
    ['right knee left shoulder', true],
    ['knee right shoulder left', true],
    ['knee left shoulder', true],
    ['left knee right shoulder', false],
    ['knee left shoulder right', false],
  ])('pairs each side of %p with its own part', async (input, expected) => {
    expect(await isEntryFound(MIXED, input)).toBe(expected);
  });
});

it.each([
  ['front_knee_right', 'knee pain'],
  ['front_knee_right', '膝の痛み'],
  ['front_knee_right', 'ひざ痛'],
  ['front_knee_right', '膝 痛み'],
  ['back_knee_left', 'back of left knee'],
  ['back_lower_back_left', '腰痛'],
  ['back_lower_back_left', 'こし'],
  ['back_lower_back_left', '腰の左側'],
  ['back_lower_back_left', 'backache'],
  ['back_lower_back_left', 'low back pain'],
  ['back_lower_back_left', 'left lower back'],
  ['back_neck', 'left neck'],
  ['front_head', '頭痛'],
  ['front_head', 'headache'],
  ['front_head', 'おでこ'],
  ['front_head', 'ひたい'],
  ['front_head', '額'],
  ['front_abdomen_left', '腹痛'],
  ['front_lower_leg_left', '脛'],
  ['front_thigh_left', '太腿'],
  ['front_foot_left', 'ankle'],
])('finds the area %s by %p', async (area, input) => {
  expect(await isEntryFound({ bodyAreas: [area] }, input)).toBe(true);
});

it.each([
  [{ bodyAreas: ['back_knee_left'] }, 'back pain'],
  [{ bodyAreas: ['front_upper_arm_left', 'back_lower_back_left'] }, 'upper back'],
  [{ factors: ['lack_of_sleep'] }, '足の痛み'],
  [{ note: 'すこし歩いた' }, '腰'],
  [{ note: 'Stairs' }, 'stairs pain'],
  [{ bodyAreas: ['front_shoulder_left'] }, 'Spain'],
  [{ bodyAreas: ['front_forearm_left'] }, 'earache'],
  [{ bodyAreas: ['front_shoulder_left', 'front_shoulder_right'] }, 'bother'],
])('does not take %j for %p', async (fields, input) => {
  expect(await isEntryFound(fields, input)).toBe(false);
});

it.each([
  ['ひざが重い', '膝'],
  ['膝が重い', 'ひざ'],
  ['左の膝が重い', '左ひざ'],
  ['腰が重い', 'こし'],
  ['痛み止めを飲んだ', '痛み止め'],
  ['A sharp pain', 'pain'],
])('finds the note %p by %p', async (note, input) => {
  expect(await isEntryFound({ note }, input)).toBe(true);
});

it.each(['fall', 'Falls', '転倒', '転んだ'])('finds the days with a fall by %p', async (input) => {
  await storeRecords(device, {
    summaries: [
      createSummary({ date: '2027-01-03', falls: 2 }),
      createSummary({ date: '2027-01-02', fallNote: 'On the ice' }),
      createSummary({ date: '2027-01-01', falls: 0 }),
    ],
  });
  const [{ hits }] = await findGroups(input);
  expect(hits.map(({ details }) => details)).toEqual([['2 falls'], ['On the ice']]);
});

it.each([4, 5, 12])('counts all %i matches of a group', async (count) => {
  const entries = Array.from({ length: count }, () => createEntry({ note: 'needle' }));
  await storeRecords(device, { entries: [...entries, createEntry()] });
  expect(await findGroups('needle')).toMatchObject([{ totalCount: count }]);
});

describe('an example question', () => {
  const EXAMPLE = {
    id: 'treatment_options',
    text: 'どのような選択肢がありますか。',
    source: 'builtin',
  };

  it.each(['options', '選択肢'])(
    'is found by %p once starred, in the UI language',
    async (input) => {
      await storeRecords(device, { templates: [{ ...EXAMPLE, favourite: true }] });
      expect(await findGroups(input)).toMatchObject([
        { hits: [{ name: 'What options do I have?' }] },
      ]);
    },
  );

  it('is not found once unstarred', async () => {
    await storeRecords(device, { templates: [{ ...EXAMPLE, favourite: false }] });
    expect(await findTypes('options')).toEqual([]);
  });
});

it('accepts a search of many one-letter words', async () => {
  const input = [...'abcdefghijklmnopqrstuvwxyzのひざ右左両もも足'].join(' ');
  expect(await isEntryFound({ note: input }, input)).toBe(true);
});

const FIELDS_BY_TYPE = {
  pain: ['contextOther', 'factorOther', 'note'],
  summary: SUMMARY_TEXT_FIELDS,
  exercise: EXERCISE_TEXT_FIELDS,
  completion: ['note'],
  medicine: ['name', 'amount', 'note'],
  dose: ['note'],
  question: ['text', 'answerNote'],
  template: ['text'],
  provider: ['name', 'role', 'note'],
};

it.each(
  Object.entries(FIELDS_BY_TYPE).flatMap(([type, fields]) => fields.map((field) => [type, field])),
)('covers %s.%s', async (type, field) => {
  const getFields = (recordType) => (recordType === type ? { [field]: 'needle' } : {});
  await storeRecords(device, {
    entries: [createEntry(getFields('pain'))],
    summaries: [createSummary(getFields('summary'))],
    exercises: [createExercise(getFields('exercise'))],
    completions: [createCompletion(getFields('completion'))],
    medicines: [createMedicine(getFields('medicine'))],
    doses: [createDose(getFields('dose'))],
    questions: [createQuestion(getFields('question'))],
    templates: [{ id: 'id', text: 'x', source: 'user', favourite: true, ...getFields('template') }],
    providers: PROVIDERS.map((provider) => ({ ...provider, ...getFields('provider') })),
  });
  expect(await findTypes('needle')).toEqual([type]);
});

it('finds edited text and not the text that it replaced', async () => {
  await storeRecords(device, { entries: [createEntry({ id: 'entry', note: 'before' })] });
  await storeRecords(device, { entries: [createEntry({ id: 'entry', note: 'after' })] });
  expect([await findTypes('before'), await findTypes('after')]).toEqual([[], ['pain']]);
});

it('never finds deleted text', async () => {
  await storeRecords(device, { entries: [createEntry({ id: 'entry', note: 'needle' })] });
  await device.services.database.runTransaction((transaction) =>
    deletePainEntry(transaction, 'entry'),
  );
  expect(await findTypes('needle')).toEqual([]);
});

describe('highlighting', () => {
  function renderMatches(text, input) {
    const words = listHighlightWords(parseSearchTerms(input, catalog));
    return highlightMatches(text, words)
      .map((span) => (span.isMatch ? `[${span.text}]` : span.text))
      .join('');
  }

  it('marks the original characters of a normalized match', () => {
    expect(renderMatches('朝のｶﾞｰﾃﾞﾝで', 'がーでん')).toBe('朝の[ｶﾞｰﾃﾞﾝ]で');
  });

  it('marks the label of an option found in the other language', () => {
    expect(renderMatches('Aching · Stairs', '階段')).toBe('Aching · [Stairs]');
  });

  it('marks the side of the matching area only', () => {
    expect(renderMatches('Right knee, right hip', 'knee right')).toBe('[Right knee], right hip');
  });

  it('shows the match of a long text in an excerpt', () => {
    const text = `${'a'.repeat(500)}needle${'b'.repeat(500)}`;
    expect(renderMatches(text, 'needle')).toMatch(/^…a{30}\[needle\]b+…$/);
  });
});
