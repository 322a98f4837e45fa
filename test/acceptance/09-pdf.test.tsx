import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, launchApp, restartApp } from '../support/launchApp';
import {
  createCompletion,
  createEntry,
  createExercise,
  createQuestion,
  createSummary,
  storeRecords,
} from '../support/records';
import { getControl, press, pressTwice, typeText } from '../support/user';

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

it('includes an entry that was saved while the Report was still reloading', async () => {
  const device = await launchReport();
  await act(async () => {
    const saving = storeRecords(device, { entries: [createEntry({ note: 'Just saved' })] });
    fireEvent.press(getControl('Create PDF'), { nativeEvent: {} });
    await saving;
  });
  await advanceTime();
  expect(device.sharedPdfs[0].html).toContain('Just saved');
});

it('leaves feelings out by default, and says so', async () => {
  const device = await launchReport();
  await press('Create PDF');
  expect(device.sharedPdfs[0].html).not.toMatch(/>Tea<|>Trip</);
  expect(device.sharedPdfs[0].html).toContain('Good moments and worries are left out.');
});

describe('PDF options', () => {
  let device;

  beforeEach(async () => {
    device = await launchReport();
    await press('PDF options');
  });

  async function createPdfAfterRestart() {
    await restartApp(device, '/report');
    await press('Create PDF');
    return device.sharedPdfs[0].html;
  }

  it('includes feelings once switched on, also after a restart', async () => {
    await press(/^Include feelings in the PDF/, 'switch');
    const html = await createPdfAfterRestart();
    expect(html).toMatch(/>Tea<[^]*>Trip</);
    expect(html).not.toContain('are left out');
  });

  it('keeps the name and the line as they are typed', async () => {
    await typeText('Name', ' My name ');
    await typeText('One line about you', 'Knee operation in May');
    expect(await createPdfAfterRestart()).toMatch(/>My name<[^]*>Knee operation in May</);
  });

  it('keeps the saved name, and gives the limit, when the new one is too long', async () => {
    await typeText('Name', 'My name');
    await typeText('Name', 'a'.repeat(201));
    expect(screen.getByText(/^The limit is 200 characters/)).toBeOnTheScreen();
    expect(device.file.listRows('profile')).toMatchObject([{ name: 'My name' }]);
  });

  it('previews the PDF without sharing it', async () => {
    const previewPdf = jest.spyOn(device.services.documents, 'previewPdf').mockResolvedValue();
    await press('Preview');
    expect(previewPdf.mock.lastCall[0].html).toContain('On the stairs');
    expect(device.sharedPdfs).toEqual([]);
  });
});

it('limits a free user to 14 days when a link asks for 30', async () => {
  const device = await launchReport({ url: '/pdf-options?dayCount=30' });
  await press('Create PDF');
  expect(device.sharedPdfs).toMatchObject([{ fileName: 'Anbai-2026-12-28_2027-01-10.pdf' }]);
});
