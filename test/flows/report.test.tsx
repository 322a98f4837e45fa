import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import {
  createCompletion,
  createDose,
  createEntry,
  createExercise,
  createMedicine,
  createQuestion,
  createSummary,
  createTime,
} from '../support/records';
import { restartWithDamagedTable } from '../support/storageFaults';
import { getControl, getSliderValue, logPain, openTab, press, tapColumn } from '../support/user';

const records = {
  entries: [
    createEntry({ intensity: 0, occurredAt: createTime('08:00', '2027-01-04') }),
    createEntry({ intensity: 6, occurredAt: createTime('09:00', '2027-01-06'), factors: ['cold'] }),
  ],
  summaries: [
    createSummary({ date: '2027-01-04', fatigue: 7, falls: 2, fallNote: 'Ice' }),
    createSummary({ date: '2027-01-06', difficulties: 'Socks' }),
  ],
  questions: [createQuestion()],
};

const launchReport = (options) => launchApp({ url: '/report', records, ...options });
const selectDay = (index) => tapColumn('chart-Pain by day', index, 14);

async function launchSection(name, options) {
  await launchReport(options);
  await press(name, 'radio');
}

it('tells a recorded 0 from a missing day', async () => {
  await launchReport();
  await selectDay(7);
  expect(getSliderValue('Pain by day')).toMatch(/^Monday, January 4, Highest 0\/10/);

  await selectDay(8);
  expect(getSliderValue('Pain by day')).toBe('Tuesday, January 5, No pain entry');
});

it('averages over entries, not over days', async () => {
  // One day has 0, and another has 6 twice. The mean of the daily means would be 3.0.
  const entry = createEntry({ intensity: 6, occurredAt: createTime('20:00', '2027-01-06') });
  await launchReport({ records: { entries: [...records.entries, entry] } });
  expect(screen.getByLabelText('Average, 3 entries: 4.0 /10')).toBeOnTheScreen();
});

it('selects a day across sections and charts', async () => {
  await launchReport();
  await selectDay(7);
  await press('By day', 'radio');
  expect(getSliderValue('Fatigue')).toBe('Monday, January 4, 7/10');
});

it('links to the selected day', async () => {
  await launchReport();
  await press(/^Wed, Jan 6, Highest 6/);
  expect(getControl(/^Pain 6 out of 10/)).toBeOnTheScreen();
});

it('shows "not enough data" for a group of fewer than two entries', async () => {
  await launchSection('Compare');
  expect(screen.getByLabelText(/^Morning, 3\.0\/10, 2 entries/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Evening, not enough data/)).toBeOnTheScreen();
});

it('compares days by another factor', async () => {
  await launchSection('Compare');
  await press(/^Walking, Compare days by/);
  await press('Cold', 'radio');
  expect(
    screen.getByLabelText('Days with Cold, not enough data, 1 entry, 1 day'),
  ).toBeOnTheScreen();
});

it('compares any two days', async () => {
  await launchSection('Compare');
  expect(screen.getByText('7/10')).toBeOnTheScreen();

  await press('Jan 4, First day');
  await press(/^Dec 30/, 'radio');
  expect(screen.queryByText('7/10')).toBeNull();
});

it('names the two days in words in large Japanese text, where 1/6 would read as a score', async () => {
  await launchSection('くらべる', { deviceLanguages: ['ja'], fontScale: 1.5 });
  expect(getControl('1月6日, 2つ目の日')).toBeOnTheScreen();
});

it('gives each value of the two days its date in very large text', async () => {
  await launchSection('Compare', { fontScale: 2 });
  expect(screen.getByLabelText('Jan 4: 7/10')).toBeOnTheScreen();
});

it('keeps the label of the link to the selected day in large text', async () => {
  await launchSection('By day', { fontScale: 1.5 });
  expect(screen.getByLabelText('Open this day')).toBeOnTheScreen();
});

it('lists falls, difficulties and open questions', async () => {
  await launchReport();
  expect(getControl('Jan 4 · 2 falls, Ice')).toBeOnTheScreen();
  expect(getControl('Jan 6, Socks')).toBeOnTheScreen();
  expect(screen.getByText('1. Can I swim?')).toBeOnTheScreen();
});

it('charts summaries when there is no pain entry', async () => {
  await launchReport({ records: { summaries: records.summaries } });
  expect(screen.getByText('No pain entries in this period.')).toBeOnTheScreen();

  await press('By day', 'radio');
  expect(screen.getByText('Period average 7.0/10')).toBeOnTheScreen();
});

it('includes an entry saved while it was hidden', async () => {
  await launchReport();
  await openTab('Today');
  await logPain(9);
  await openTab('Report');
  expect(screen.getByLabelText('Highest: 9 /10')).toBeOnTheScreen();
});

it('loads after Retry when its read failed', async () => {
  const device = await launchApp({ records });
  device.outcomes.database = 'failReads';
  await openTab('Report');
  expect(getControl('Create PDF')).toBeDisabled();

  device.outcomes.database = 'succeed';
  await press('Retry');
  expect(screen.getByLabelText('Highest: 6 /10')).toBeOnTheScreen();
});

describe('with two areas', () => {
  const createAreaEntry = (date, intensity, area) =>
    createEntry({
      occurredAt: createTime('08:00', date),
      intensity,
      bodyAreas: [area],
      contexts: ['stairs'],
    });
  const entries = [
    createAreaEntry('2026-12-28', 2, 'front_knee_right'),
    createAreaEntry('2027-01-03', 3, 'front_knee_right'),
    createAreaEntry('2027-01-04', 9, 'front_head'),
    createAreaEntry('2027-01-04', 4, 'front_knee_right'),
  ];

  beforeEach(() => launchReport({ records: { entries } }));

  it('gives the mean of each half', () => {
    expect(screen.getByLabelText('First 7 days, Average: 2.5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last 7 days, Average: 6.5')).toBeOnTheScreen();
  });

  it('names the area of the highest score', () => {
    expect(screen.getByText('Highest pain: Jan 4, forehead')).toBeOnTheScreen();
  });

  it('gives the figures of each area', () => {
    expect(
      screen.getByLabelText('Right knee, 3 days · average 3.0, Highest pain 4'),
    ).toBeOnTheScreen();
  });

  it('filters the pain card by area', async () => {
    await press(/^All areas/);
    await press('Right knee', 'radio');
    expect(screen.getByLabelText('Average, 3 entries: 3.0 /10')).toBeOnTheScreen();
    expect(getSliderValue('Pain by day')).toMatch(/^Monday, January 4, Highest 4/);
  });

  it('gives the mean of each context', async () => {
    await press('Compare', 'radio');
    expect(screen.getByLabelText('Stairs, 4.5/10, 4 entries')).toBeOnTheScreen();
  });
});

describe('an exercise and a medicine that were added yesterday', () => {
  const createdAt = createTime('08:00', '2027-01-09');
  const logRecords = {
    exercises: [createExercise({ createdAt, timesPerDay: 3 })],
    completions: [createCompletion({ completedAt: createdAt }), createCompletion()],
    medicines: [createMedicine({ createdAt, amount: '60 mg' })],
    doses: [createDose()],
  };

  beforeEach(() => launchReport({ records: logRecords }));

  it('counts the exercise beside what was taught and its date', () => {
    expect(
      screen.getByLabelText(
        'Heel raises, 2 times on 2 days, As taught · 3 times a day · added Jan 9',
      ),
    ).toBeOnTheScreen();
  });

  it('tells a day without a dose from a day before the medicine was added', async () => {
    await press('By day', 'radio');
    await tapColumn('chart-Selected day', 12, 14);
    expect(getSliderValue('Loxoprofen 60 mg')).toBe('Saturday, January 9, Not recorded');

    await tapColumn('chart-Selected day', 11, 14);
    expect(getSliderValue('Loxoprofen 60 mg')).toBe('Friday, January 8, Not added yet');
  });
});

describe('when the questions cannot be read', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ records });
    await restartWithDamagedTable(device, 'questions', '/report');
  });

  it('shows the pain, and an error in place of the questions', () => {
    expect(screen.getByLabelText('Highest: 6 /10')).toBeOnTheScreen();
    expect(screen.getByText(/^Questions: could not be loaded/)).toBeOnTheScreen();
    expect(screen.queryByText('No open questions.')).toBeNull();
  });

  it('says in the PDF that they are missing', async () => {
    await press('Create PDF');
    const [{ html }] = device.sharedPdfs;
    expect(html).toContain('Could not be read, and missing from this report: Questions.');
    expect(html).not.toContain('No open questions.');
  });
});
