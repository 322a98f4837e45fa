import { screen } from 'expo-router/testing-library';

import { launchApp, restartApp } from '../support/launchApp';
import { getControl, press } from '../support/user';

const FRESH_INSTALL = { settings: { noticeAcceptedAt: null } };

async function completeOnboarding() {
  await press('Continue');
  await press('I understand');
  await press('Start my diary');
}

it('leads to an empty Today with no records', async () => {
  const phone = await launchApp(FRESH_INSTALL);
  await completeOnboarding();

  expect(screen.getByText('No entries for this day yet')).toBeOnTheScreen();
  expect(Object.values(phone.file.dumpTables()).flat()).toEqual([]);
});

it('shows the medical notice and then the storage notice', async () => {
  await launchApp(FRESH_INSTALL);
  await press('Continue');
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
  expect(screen.getByText(/severe or sudden/)).toBeOnTheScreen();

  await press('I understand');
  expect(screen.getByText(/Deleting the app or changing phones erases/)).toBeOnTheScreen();
  expect(screen.getByText(/Restoring Pro does not bring records back/)).toBeOnTheScreen();
});

it('is not shown again after a restart', async () => {
  const phone = await launchApp(FRESH_INSTALL);
  await completeOnboarding();
  await restartApp(phone);

  expect(getControl('Today', 'tab')).toBeSelected();
});

it.each(['/pain', '/report', '/search', '/unknown'])(
  'cannot be skipped by a link to %s',
  async (url) => {
    await launchApp({ ...FRESH_INSTALL, url });
    expect(screen).toHavePathname('/onboarding');
  },
);

it('starts in the first device language that the app supports', async () => {
  await launchApp({ ...FRESH_INSTALL, deviceLanguages: ['fr', 'ja', 'en'] });
  expect(screen.getByText('あんばい帳')).toBeOnTheScreen();
});

it('switches language at once', async () => {
  await launchApp(FRESH_INSTALL);
  await press('日本語', 'radio');
  expect(getControl('次へ')).toBeOnTheScreen();
});
