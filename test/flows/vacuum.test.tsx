import { screen } from 'expo-router/testing-library';

import { launchApp, restartApp, setAppState } from '../support/launchApp';
import { createEntry } from '../support/records';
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
  const { openConnection } = device.file;
  jest.spyOn(device.file, 'openConnection').mockImplementation(async () => {
    const connection = await openConnection();
    const execAsync = (sql) =>
      sql.startsWith('VACUUM') ? new Promise(() => undefined) : connection.execAsync(sql);
    return { ...connection, execAsync };
  });
  await restartApp(device);

  expect(screen.getByText('Medicines')).toBeOnTheScreen();
  expect(device.file.getVacuumCount()).toBe(countAfterLaunch);
});

it('does not vacuum at launch what it vacuumed in the background', async () => {
  await setAppState('background');
  await restartApp(device);
  expect(device.file.getVacuumCount()).toBe(countAfterLaunch + 1);
});
