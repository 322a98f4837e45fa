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
import { searchRecords } from './searchRecords';
import { listHighlightWords, parseSearchTerms } from './searchTerms';

const options = listPainOptions('en', [createCustomOption({ removed: true })]);
const catalog = buildOptionCatalog(t, [t, createI18n('ja').t], options);
let device;

beforeEach(() => {
  device = createTestDevice();
});

async function findTypes(input) {
  const request = { t, options, terms: parseSearchTerms(input, catalog), getLimit: () => 5 };
  return (await searchRecords(device.services.database, request)).map(({ type }) => type);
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

  it('shows the match of a long text in an excerpt', () => {
    const text = `${'a'.repeat(500)}needle${'b'.repeat(500)}`;
    expect(renderMatches(text, 'needle')).toMatch(/^…a{30}\[needle\]b+…$/);
  });
});
