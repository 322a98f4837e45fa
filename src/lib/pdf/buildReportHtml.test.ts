import { buildHtml } from '../../../test/support/buildHtml';
import { createTestDevice } from '../../../test/support/createTestDevice';
import {
  createCompletion,
  createCustomOption,
  createEntry,
  createExercise,
  createQuestion,
  createSummary,
  createTime,
  storeRecords,
} from '../../../test/support/records';
import { EXERCISE_TEXT_FIELDS } from '../exercises/exercises';
import { SUMMARY_TEXT_FIELDS } from '../summary/daySummaries';

async function buildHtmlOf(records, options) {
  const device = createTestDevice();
  await storeRecords(device, records);
  return buildHtml(device, options);
}

it('prints every text field, escaped', async () => {
  const fields = [];
  const fillFields = (names) =>
    Object.fromEntries(names.map((name) => [name, `<x-${fields.push(name)}>&$&{{count}}`]));
  const html = await buildHtmlOf({
    entries: [createEntry(fillFields(['contextOther', 'factorOther', 'note']))],
    summaries: [createSummary(fillFields(SUMMARY_TEXT_FIELDS))],
    exercises: [createExercise(fillFields(EXERCISE_TEXT_FIELDS))],
    completions: [createCompletion(fillFields(['note']))],
    questions: [createQuestion(fillFields(['text']))],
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
  expect(await buildHtmlOf({ entries })).toContain('<td>0</td><td>–</td><td>6</td></tr>');
});

it('omits an entry from before the range', async () => {
  const entries = [
    createEntry({ note: 'Inside', occurredAt: createTime('00:00', '2026-12-28') }),
    createEntry({ note: 'Outside', occurredAt: createTime('23:59', '2026-12-27') }),
  ];
  expect((await buildHtmlOf({ entries })).match(/Inside|Outside/g)).toEqual(['Inside']);
});

it('draws the chart in two rows at 30 days', async () => {
  const html = await buildHtmlOf({}, { dayCount: 30 });
  expect(html.match(/colspan="15"/g)).toHaveLength(2);
});
