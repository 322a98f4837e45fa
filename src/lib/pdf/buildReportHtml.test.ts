import { buildHtml } from '../../../test/support/buildHtml';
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
  createTime,
  NOW,
  storeRecords,
  TODAY,
} from '../../../test/support/records';
import { EXERCISE_TEXT_FIELDS } from '../exercises/exercises';
import { SUMMARY_TEXT_FIELDS } from '../summary/daySummaries';
import { addDaysToDate } from '../time/calendar';

async function buildHtmlOf(records, options) {
  const device = createTestDevice();
  await storeRecords(device, records);
  return buildHtml(device, options);
}

const getDate = (daysAgo) => addDaysToDate(TODAY, -daysAgo);
const getTime = (daysAgo, time = '08:00') => createTime(time, getDate(daysAgo));
const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

/** Returns the text of page 1 and of the following pages, with a space for each tag. */
async function printText(records, options) {
  const [, body] = (await buildHtmlOf(records, options)).split('<body>');
  const [overview, details] = body
    .split('<div class="details">')
    .map((html) => html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));
  return { overview, details };
}

it('prints every text field, escaped', async () => {
  const fields = [];
  const fillFields = (names) =>
    Object.fromEntries(names.map((name) => [name, `<x-${fields.push(name)}>&$&{{count}}`]));
  const html = await buildHtmlOf({
    entries: [createEntry(fillFields(['contextOther', 'factorOther', 'note']))],
    summaries: [createSummary(fillFields(SUMMARY_TEXT_FIELDS))],
    exercises: [createExercise(fillFields(EXERCISE_TEXT_FIELDS))],
    completions: [createCompletion(fillFields(['repetitions', 'sets', 'note']))],
    questions: [
      createQuestion(fillFields(['text'])),
      createQuestion({ ...fillFields(['text', 'answerNote']), status: 'asked', askedAt: NOW }),
    ],
    medicines: [createMedicine(fillFields(['name', 'amount', 'note']))],
    doses: [createDose(fillFields(['amount', 'note']))],
    profile: fillFields(['name', 'about']),
  });

  expect(html).not.toContain('<x-');
  fields.forEach((_, index) => {
    expect(html).toContain(`&#60;x-${index + 1}&#62;&#38;$&#38;{{count}}`);
  });
});

it('prints a custom option, escaped, in the frequencies and in its entry', async () => {
  const html = await buildHtmlOf({
    customOptions: [createCustomOption({ label: '<x-fog>' })],
    entries: [createEntry({ factors: ['custom_option'] })],
  });
  expect(html.match(/.{5}x-fog/g)).toEqual(['&#60;x-fog', '&#60;x-fog']);
});

it('references nothing outside the document', async () => {
  const html = await buildHtmlOf({ entries: [createEntry({ bodyAreas: ['front_face'] })] });
  expect(html).not.toMatch(/https?:|src=|href=|@import|url\((?!#)|<script/);
});

it('marks only the front figure for the front of the right knee', async () => {
  const html = await buildHtmlOf({ entries: [createEntry({ bodyAreas: ['front_knee_right'] })] });
  expect(html.match(/id="(front|back)-\w+"/g)).toEqual(['id="front-front_knee_right"']);
});

it('prints a 0 as 0 and a missing day as a dash', async () => {
  const entries = [
    createEntry({ intensity: 0, occurredAt: createTime('08:00', '2027-01-08') }),
    createEntry({ intensity: 6 }),
  ];
  expect(await buildHtmlOf({ entries })).toContain('<td>0</td><td>–</td><td>6</td>');
});

it('omits an entry from before the range', async () => {
  const entries = [
    createEntry({ note: 'Inside', occurredAt: createTime('00:00', '2026-12-28') }),
    createEntry({ note: 'Outside', occurredAt: createTime('23:59', '2026-12-27') }),
  ];
  expect((await buildHtmlOf({ entries })).match(/Inside|Outside/g)).toEqual(['Inside']);
});

describe('page 1', () => {
  const SIX_AREAS = [
    'front_face',
    'front_neck',
    'back_head',
    'back_neck',
    'front_knee_left',
    'front_hand_left',
  ];

  it('names a rarely recorded area that has the highest score', async () => {
    const entries = [
      ...createList(14, (index) =>
        createEntry({ occurredAt: getTime(index), intensity: 4, bodyAreas: SIX_AREAS }),
      ),
      ...createList(4, (index) =>
        createEntry({ occurredAt: getTime(index), intensity: 9, bodyAreas: ['front_head'] }),
      ),
    ];
    const { overview } = await printText({ entries });
    expect(overview).toContain('9 /10 Highest pain: on 4 days, forehead');
    expect(overview).toMatch(/and 2 more Days .* Forehead 4 9\.0 9/);
  });

  it('names every area of the highest score when they outnumber the rows', async () => {
    const { overview } = await printText({ entries: [createEntry({ bodyAreas: SIX_AREAS })] });
    expect(overview).toContain(
      'Areas marked 5/10 Face, front of neck, back of head, back of neck, left knee, left hand',
    );
  });

  it('counts a fall whose note has no count', async () => {
    const summaries = [
      createSummary({ date: getDate(1), falls: 0 }),
      createSummary({ fallNote: 'Slipped' }),
    ];
    expect((await printText({ summaries })).overview).toContain(' 1 Fall ');
  });

  it.each([1, 3, 7])('has the date of each of %i falls, newest first', async (fallCount) => {
    const summaries = createList(fallCount, (index) =>
      createSummary({
        date: getDate(index),
        falls: 1,
        fallNote: 'あ'.repeat(76),
        difficulties: 'Socks',
      }),
    );
    const [, box] = (await printText({ summaries })).overview.split('Falls and difficulties');
    expect(box.match(/Jan \d+/g).slice(0, fallCount)).toEqual(
      createList(fallCount, (index) => `Jan ${10 - index}`),
    );
  });

  it('counts an exercise from the day on which it was added', async () => {
    const { overview } = await printText({
      exercises: [createExercise({ createdAt: getTime(1), timesPerDay: 3 })],
      completions: [createCompletion({ completedAt: getTime(1) }), createCompletion()],
    });
    expect(overview).toContain('Heel raises added Jan 9 · 3 times a day 1 1 2 2');
  });

  it('has a short question that follows a long one', async () => {
    const questions = [createQuestion({ text: 'Line\n'.repeat(7) }), createQuestion()];
    expect((await printText({ questions })).overview).toMatch(/1\. Line .* 2\. Can I swim\?/);
  });

  it('says how many questions continue', async () => {
    const questions = createList(6, () => createQuestion());
    expect((await printText({ questions })).overview).toContain(
      'Questions for this visit and 2 more',
    );
  });

  it('gives the periods of the day in the 12-hour clock', async () => {
    expect((await printText({})).overview).toContain('Evening 5:00 PM–11:59 PM');
  });

  it('says that an option which ties at the cut-off continues', async () => {
    const entries = [createEntry({ sensations: ['burning', 'aching', 'numb'] })];
    const { overview, details } = await printText({ entries });
    expect(overview).toContain('Felt like and 1 more');
    expect(details).toContain('Numb 1 entry');
  });

  it('omits a row without data', async () => {
    const { overview } = await printText({ summaries: [createSummary({ fatigue: 3 })] });
    expect(overview.match(/Fatigue|Anxiety|Highest pain/g)).toEqual(['Fatigue']);
  });

  it('leaves the rows with decimals and step counts to the full table at 30 days', async () => {
    const summaries = [createSummary({ fatigue: 3, steps: 4210 })];
    const { overview, details } = await printText({ summaries }, { dayCount: 30 });
    expect(overview).toContain(`Fatigue /10 ${'– '.repeat(29)}3 3.0`);
    expect(overview).not.toContain('Steps');
    expect(details).toContain(`Steps ${'– '.repeat(14)}4,210`);
  });
});

describe('the following pages', () => {
  it('list a day’s records in time order, each with its date', async () => {
    const { details } = await printText({
      entries: [createEntry({ occurredAt: getTime(0, '12:00') })],
      exercises: [createExercise()],
      completions: [createCompletion({ completedAt: getTime(0, '07:00') })],
      medicines: [createMedicine()],
      doses: [createDose({ takenAt: getTime(0, '09:00'), amount: '60 mg' })],
      summaries: [createSummary({ fatigue: 3 })],
    });
    expect(details).toContain(
      'Jan 10 7:00 AM Exercise Heel raises Jan 10 9:00 AM Medicine Loxoprofen 60 mg Jan 10 12:00 PM Pain 5/10 Jan 10 Day summary',
    );
  });

  it('show a change of repetitions', async () => {
    const { details } = await printText({
      exercises: [createExercise({ repetitions: '25 each leg' })],
      completions: [
        createCompletion({ completedAt: getTime(3), repetitions: '10 each leg' }),
        createCompletion({ completedAt: getTime(2), repetitions: '10 each leg' }),
        createCompletion({ repetitions: '25 each leg' }),
      ],
    });
    expect(details).toContain('Done Jan 7 – Jan 8 10 each leg Done Jan 10 25 each leg');
  });
});
