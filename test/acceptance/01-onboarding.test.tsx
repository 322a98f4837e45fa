import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp, restartApp } from '../support/launchApp';
import { getControl, getTab, press } from '../support/user';

const FRESH_INSTALL = { settings: { noticeAcceptedAt: null } };

async function completeStep(buttonName) {
  await press(buttonName);
  await advanceTime(1000);
}

async function completeOnboarding() {
  for (const name of ['Continue', 'I understand', 'Start my diary']) await completeStep(name);
}

it('does not accept the medical notice on the second half of a double tap', async () => {
  await launchApp(FRESH_INSTALL);
  await press('Continue');
  await press('I understand');
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

it('leads to an empty Today with no records', async () => {
  const device = await launchApp(FRESH_INSTALL);
  await completeOnboarding();

  expect(screen.getByText('No entries for this day yet')).toBeOnTheScreen();
  expect(Object.values(device.file.dumpTables()).flat()).toEqual([]);
});

it('shows the medical notice and then the storage notice', async () => {
  await launchApp(FRESH_INSTALL);
  await completeStep('Continue');
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
  expect(screen.getByText(/severe or sudden/)).toBeOnTheScreen();

  await press('I understand');
  expect(screen.getByText(/Deleting the app or changing phones erases/)).toBeOnTheScreen();
  expect(screen.getByText(/Restoring Pro does not bring records back/)).toBeOnTheScreen();
});

it('is not shown again after a restart', async () => {
  const device = await launchApp(FRESH_INSTALL);
  await completeOnboarding();
  await restartApp(device);

  expect(getTab('Today')).toBeSelected();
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
