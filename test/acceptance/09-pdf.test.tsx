import { screen } from 'expo-router/testing-library';

import { launchApp, restartApp } from '../support/launchApp';
import {
  createCompletion,
  createEntry,
  createExercise,
  createQuestion,
  createSummary,
} from '../support/records';
import { getControl, press, pressTwice } from '../support/user';

const records = {
  entries: [createEntry({ note: 'On the stairs' })],
  summaries: [createSummary({ activityNotes: 'To the park', positives: 'Tea', concerns: 'Trip' })],
  exercises: [createExercise({ precautions: 'Hold the counter' })],
  completions: [createCompletion()],
  questions: [createQuestion()],
};

const launchReport = (options) => launchApp({ url: '/report', records, ...options });

it('shares a 14-day PDF with pain, summary, exercise and question sections', async () => {
  const device = await launchReport();
  await press('Create PDF');

  const [{ html, fileName }] = device.sharedPdfs;
  expect(fileName).toBe('Anbai-2026-12-28_2027-01-10.pdf');
  for (const text of [
    '14 days',
    'On the stairs',
    'To the park',
    'Hold the counter',
    'Can I swim?',
  ]) {
    expect(html).toContain(text);
  }
});

it('ignores a second tap', async () => {
  const device = await launchReport();
  await pressTwice('Create PDF');
  expect(device.sharedPdfs).toHaveLength(1);
});

it('shows progress while the PDF is being created', async () => {
  const device = await launchReport();
  device.outcomes.sharing = 'hang';
  await press('Create PDF');
  expect(getControl('Create PDF')).toBeBusy();
});

it('offers another try after a failure', async () => {
  const device = await launchReport();
  device.outcomes.sharing = 'fail';
  await press('Create PDF');
  expect(screen.getByText(/The PDF could not be created/)).toBeOnTheScreen();

  device.outcomes.sharing = 'succeed';
  await press('Retry');
  expect(device.sharedPdfs).toHaveLength(1);
});

it.each([
  ['JP', 595],
  ['US', 612],
])('uses the paper of region %s', async (regionCode, width) => {
  const device = await launchReport({ regionCode });
  await press('Create PDF');
  expect(device.sharedPdfs).toMatchObject([{ page: { width } }]);
});

it('includes feelings by default', async () => {
  const device = await launchReport();
  await press('Create PDF');
  expect(device.sharedPdfs[0].html).toMatch(/>Tea<[^]*>Trip</);
});

it('leaves feelings out once switched off, also after a restart', async () => {
  const device = await launchReport();
  await press(/^Include feelings in the PDF/, 'switch');
  await restartApp(device, '/report');
  await press('Create PDF');
  expect(device.sharedPdfs[0].html).not.toMatch(/>Tea<|>Trip</);
});
