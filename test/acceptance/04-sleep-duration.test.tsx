import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import { chooseTime, getControl, press } from '../support/user';

let device;

beforeEach(async () => {
  device = await launchApp();
  await press(/^Day summary/);
  await press(/^Went to bed/);
  await chooseTime(23, 30);
  await press(/^Woke up/);
  await chooseTime(6, 45);
});

it('shows 7 h 15 min in the editor', () => {
  expect(screen.getByText('7 h 15 min')).toBeOnTheScreen();
});

it('shows 7 h 15 min on Today after saving', async () => {
  await press('Save');
  expect(getControl('Day summary, Sleep 7 h 15 min')).toBeOnTheScreen();
});

it('stores the bedtime on the previous date', async () => {
  await press('Save');
  expect(device.file.listRows('day_summaries')).toMatchObject([
    { bedtime: '2027-01-09T23:30:00+09:00', wake_time: '2027-01-10T06:45:00+09:00' },
  ]);
});
