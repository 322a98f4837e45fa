// Runs index.ts and the phone's own services. Only native libraries and Metro's route list are mocked.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { useCalendars, useLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { act, render, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry, Dimensions } from 'react-native';

import { advanceTime } from '../support/launchApp';
import { resetFileSystem, writeFile } from '../support/mockFileSystem';
import {
  getAllScheduledNotificationsAsync,
  resetNotifications,
  storeResponse,
} from '../support/mockNotifications';
import { NOW } from '../support/records';
import { createSqliteFile, sqlJs } from '../support/sqliteFile';
import { chooseScore, getControl, openTab, press, typeText } from '../support/user';

jest.mock('@/routes', () => ({
  routes: require('expo-router/testing-library').getMockContext('./src/app'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: async () => true,
  getAvailablePurchases: async () => [],
  latestTransactionIOS: async () => null,
  purchaseUpdatedListener: () => ({ remove() {} }),
}));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));
jest.mock('expo-notifications', () => require('../support/mockNotifications'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let App;

beforeAll(async () => {
  await sqlJs;
  openDatabaseAsync.mockImplementation(createSqliteFile().openConnection);
  useLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'JP' }]);
  useCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  App = getComponent();
});

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  resetFileSystem();
  resetNotifications();
  shareAsync.mockClear();
  // The file holds the HTML, so that a test can read what was shared.
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeFile(Paths.cache, 'Print/output.pdf', html),
  }));
  await AsyncStorage.setItem(
    'settings',
    JSON.stringify({ state: { noticeAcceptedAt: NOW }, version: 1 }),
  );
  render(<App />);
  await advanceTime();
});

it('launches, logs pain and shares a PDF of it, with no logged error', async () => {
  await press('Pain: add an entry');
  await chooseScore(7);
  await typeText('Note', 'On the stairs');
  await press('Save pain 7');
  expect(getControl(/^Pain 7 out of 10/)).toBeOnTheScreen();

  await openTab('Report');
  await press('Create PDF');
  expect(new File(shareAsync.mock.lastCall[0]).textSync()).toContain('On the stairs');
  expect(new File(Paths.cache, 'errors.jsonl').exists).toBe(false);
});

it('offers Retry when printing never answers', async () => {
  const printError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  await openTab('Report');
  await press('Create PDF');
  await advanceTime(60_000);
  printError.mockRestore();
  expect(screen.getByText(/The PDF could not be created/)).toBeOnTheScreen();

  await press('Retry');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('schedules a reminder, and opens a pain entry when it is tapped', async () => {
  await openTab('Settings');
  await press('Reminders');
  await press(/^Pain/, 'switch');
  await advanceTime(1000);
  const [request] = await getAllScheduledNotificationsAsync();
  act(storeResponse(request));
  await advanceTime();

  expect(request.content).toMatchObject({ title: 'Anbai', body: 'A moment for your diary.' });
  expect(screen.getByText('New pain entry')).toBeOnTheScreen();
});
