import { screen } from 'expo-router/testing-library';

import { launchApp, restartApp, setAppState } from '../support/launchApp';
import { createEntry } from '../support/records';
import { restartWithBlockedStatement } from '../support/storageFaults';
import { press } from '../support/user';

let device;
let countAfterLaunch;

beforeEach(async () => {
  const records = { entries: [createEntry({ id: 'entry' })] };
  device = await launchApp({ url: '/pain?id=entry', records });
  countAfterLaunch = device.file.getVacuumCount();
  await press('Delete entry');
  await press('Delete');
});

it('does not vacuum as part of a deletion', () => {
  expect(device.file.listRows('pain_entries')).toEqual([]);
  expect(device.file.getVacuumCount()).toBe(countAfterLaunch);
});

it('vacuums when the app enters the background', async () => {
  await setAppState('background');
  expect(device.file.getVacuumCount()).toBe(countAfterLaunch + 1);
});

it('vacuums at the next launch after a kill', async () => {
  await restartApp(device);
  expect(device.file.getVacuumCount()).toBe(countAfterLaunch + 1);
});

it('shows Today while the vacuum at launch is still running', async () => {
  await restartWithBlockedStatement(device, 'VACUUM');
  expect(screen.getByText('Medicines')).toBeOnTheScreen();
  expect(device.file.getVacuumCount()).toBe(countAfterLaunch);
});

it('does not vacuum at launch what it vacuumed in the background', async () => {
  await setAppState('background');
  await restartApp(device);
  expect(device.file.getVacuumCount()).toBe(countAfterLaunch + 1);
});
