import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import { createEntry, createQuestion, createSummary, createTime } from '../support/records';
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
  expect(screen.getByLabelText('Average pain, 3 entries: 4.0 /10')).toBeOnTheScreen();
});

it('selects a day across all charts', async () => {
  await launchReport();
  await selectDay(7);
  expect(getSliderValue('Fatigue')).toBe('Monday, January 4, 7/10');
});

it('links to the selected day', async () => {
  await launchReport();
  await press(/^Wed, Jan 6, Highest 6/);
  expect(getControl(/^Pain 6 out of 10/)).toBeOnTheScreen();
});

it('shows "not enough data" for a group of fewer than two entries', async () => {
  await launchReport();
  expect(screen.getByLabelText(/^Morning, 3\.0\/10, .*2 entries$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Evening, not enough data/)).toBeOnTheScreen();
});

it('compares days by another factor', async () => {
  await launchReport();
  await press(/^Walking, Compare days by/);
  await press('Cold', 'radio');
  expect(
    screen.getByLabelText('Days with a pain entry marked Cold, not enough data, 1 day, 1 entry'),
  ).toBeOnTheScreen();
});

it('compares any two days', async () => {
  await launchReport();
  expect(screen.getByText('7/10')).toBeOnTheScreen();

  await press('Jan 4, First day');
  await press(/^Dec 30/, 'radio');
  expect(screen.queryByText('7/10')).toBeNull();
});

it('lists falls, difficulties and open questions', async () => {
  await launchReport();
  expect(getControl('Mon, Jan 4, 2 falls · Ice')).toBeOnTheScreen();
  expect(getControl('Wed, Jan 6, Socks')).toBeOnTheScreen();
  expect(screen.getByText('1. Can I swim?')).toBeOnTheScreen();
});

it('charts summaries when there is no pain entry', async () => {
  await launchReport({ records: { summaries: records.summaries } });
  expect(screen.getByText('No pain entries in this period.')).toBeOnTheScreen();
  expect(screen.getByText('average 7.0/10 over 1 day')).toBeOnTheScreen();
});

it('includes an entry saved while it was hidden', async () => {
  await launchReport();
  await openTab('Today');
  await logPain(9);
  await openTab('Report');
  expect(screen.getByLabelText('Highest pain: 9 /10')).toBeOnTheScreen();
});

it('loads after Retry when its read failed', async () => {
  const device = await launchApp({ records });
  device.outcomes.database = 'failReads';
  await openTab('Report');
  expect(getControl('Create PDF')).toBeDisabled();

  device.outcomes.database = 'succeed';
  await press('Retry');
  expect(screen.getByLabelText('Highest pain: 6 /10')).toBeOnTheScreen();
});
