import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { advanceTime, launchApp, restartApp } from '../support/launchApp';
import { allowLoggedError, listLoggedErrors } from '../support/loggedErrors';
import { createEntry } from '../support/records';
import {
  restartWithBlockedStatement,
  restartWithUnreadableSettings,
} from '../support/storageFaults';
import { getControl, getTab, listControlLabels, openTab, press } from '../support/user';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const records = { entries: [1, 2, 3].map((intensity) => createEntry({ intensity })) };

describe.each(['failOpen', 'failReads'])('when the database outcome is %s at launch', (outcome) => {
  let device;
  let tables;

  beforeEach(async () => {
    device = await launchApp({ records });
    tables = device.file.dumpTables();
    device.outcomes.database = outcome;
    await restartApp(device);
  });

  it('shows an error and writes nothing', () => {
    expect(screen.getByText('Could not open your diary')).toBeOnTheScreen();
    expect(device.file.dumpTables()).toEqual(tables);
  });

  it('logs the cause', () => {
    expect(listLoggedErrors()).toContain('openDatabase: Injected database failure');
  });

  it('shows all entries after Retry', async () => {
    device.outcomes.database = 'succeed';
    await press('Retry');
    expect(listControlLabels(/^Pain \d out of 10/)).toHaveLength(3);
  });
});

it('asks for an update when the database is newer than the app', async () => {
  allowLoggedError(/user_version 99/);
  const device = await launchApp({ records });
  await device.services.database.runTransaction((transaction) =>
    transaction.execAsync('PRAGMA user_version = 99'),
  );
  await restartApp(device);

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(device.file.listRows('pain_entries')).toHaveLength(3);
});

it('keeps the stored settings when reading them fails', async () => {
  const device = await launchApp({ isPro: true });
  await restartWithUnreadableSettings(device);
  await press('Retry');
  await openTab('Settings');

  expect(getControl('Anbai Pro, Unlocked')).toBeOnTheScreen();
});

it('recovers from a render error through the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = await launchApp({ records });
  const createId = jest.spyOn(device.services, 'createId').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await press('Pain: add an entry');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(listLoggedErrors()).toContain('render: Injected render failure');

  createId.mockRestore();
  await press('Retry');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  console.error.mockRestore();
});

it('shows Today for an unknown link', async () => {
  await launchApp({ url: '/unknown' });
  expect(getTab('Today')).toBeSelected();
});

it('can go back from a deep-linked screen', async () => {
  await launchApp({ url: '/questions' });
  await press('Back');
  expect(getTab('Today')).toBeSelected();
});

it.each(['/pain?id=x', '/exercise?id=x', '/summary?date=2027-02-30', '/summary?date=2027-01-11'])(
  'says that there is no record at %s',
  async (url) => {
    await launchApp({ url });
    expect(screen.getByText('This record is no longer here')).toBeOnTheScreen();
  },
);

it('hides the splash screen once every section of Today has been read', async () => {
  const device = await launchApp({ records });
  SplashScreen.hide.mockClear();
  const releaseReads = await restartWithBlockedStatement(device, 'FROM medicines');
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  releaseReads();
  await advanceTime();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
