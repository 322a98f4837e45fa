import { screen } from 'expo-router/testing-library';

import { addDaysToDate } from '@/lib/time/calendar';

import { launchApp } from '../support/launchApp';
import { createEntry, createTime, TODAY } from '../support/records';
import { choose30Days, getControl, press } from '../support/user';

// Two of every three days: 20 of the last 30, and 10 of the last 14.
const entries = Array.from({ length: 30 }, (_, offset) => offset)
  .filter((offset) => offset % 3 !== 2)
  .map((offset) => createEntry({ occurredAt: createTime('08:00', addDaysToDate(TODAY, -offset)) }));

let device;

beforeEach(async () => {
  device = await launchApp({ url: '/report', records: { entries } });
});

async function buyPro() {
  await choose30Days();
  await press('Buy Pro for ¥980');
  await press('Continue');
}

it('covers exactly 14 days for a free user', () => {
  expect(screen.getByText('Dec 28 – Jan 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days recorded: 10 of 14')).toBeOnTheScreen();
});

it('marks the 30-day option Pro for a free user', async () => {
  await press(/^Last 14 days/);
  expect(getControl('Last 30 days, With Pro', 'radio')).not.toBeChecked();
});

it('stays on 14 days when the paywall is closed', async () => {
  await choose30Days();
  await press('Close');
  expect(screen.getByLabelText('Days recorded: 10 of 14')).toBeOnTheScreen();
});

it('shows 30 days after buying Pro from that option', async () => {
  await buyPro();
  expect(screen.getByLabelText('Days recorded: 20 of 30')).toBeOnTheScreen();
});

it('creates a 30-day PDF after buying Pro', async () => {
  await buyPro();
  await press('Create PDF');

  expect(device.sharedPdfs).toMatchObject([{ fileName: 'Anbai-2026-12-12_2027-01-10.pdf' }]);
});
