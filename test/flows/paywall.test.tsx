import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { STORE_TIMEOUT_MS } from '@/services/storeTimeout';
import { saveSettings, useSettingsStore } from '@/stores/settingsStore';

import { advanceTime, launchApp, restartApp, setAppState } from '../support/launchApp';
import { allowLoggedError } from '../support/loggedErrors';
import { getControl, press, queryControl } from '../support/user';

const BUY = 'Buy Pro for ¥980';
const UNREACHABLE = 'Store unreachable, try later';
const UNLOCKED = 'Pro is unlocked. Thank you.';

function launchPaywall(store = 'succeed') {
  return launchApp({ url: '/paywall', prepare: (device) => (device.outcomes.store = store) });
}

it('disables buying while the price loads', async () => {
  await launchPaywall('hang');
  expect(getControl('Buy Pro')).toBeBusy();
  expect(getControl('Buy Pro')).toBeDisabled();
});

it('reports an unreachable store when the price takes 15 s', async () => {
  allowLoggedError(/^getPrice: Request timed out/);
  await launchPaywall('hang');
  await advanceTime(STORE_TIMEOUT_MS);
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
});

it('loads the price on Retry', async () => {
  const device = await launchPaywall('fail');
  device.outcomes.store = 'succeed';
  await press('Retry');
  expect(getControl(BUY)).toBeEnabled();
});

it('can buy after a restore has reached the store that the price request missed', async () => {
  const device = await launchPaywall('fail');
  device.outcomes.store = 'succeed';
  await press('Restore purchase');
  expect(getControl(BUY)).toBeEnabled();
});

it('keeps Pro across a restart without the store', async () => {
  const device = await launchPaywall();
  await press(BUY);
  device.outcomes.store = 'fail';
  await restartApp(device, '/paywall');
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

it('shows no message for a cancelled purchase', async () => {
  await launchPaywall('cancel');
  await press(BUY);
  expect(queryControl(/./, 'alert')).toBeNull();
  expect(getControl(BUY)).toBeEnabled();
});

it('says that a payment is pending', async () => {
  await launchPaywall('pending');
  await press(BUY);
  expect(screen.getByText(/waiting for your payment/)).toBeOnTheScreen();
});

it("names Google Play's three-day limit on Android only", async () => {
  await launchPaywall('pending');
  await press(BUY);
  expect(screen.queryByText(/within three days/) !== null).toBe(Platform.OS === 'android');
});

it('unlocks on resume when a pending payment has completed', async () => {
  const device = await launchPaywall('pending');
  await press(BUY);
  device.services.billing.setOwnership(true);
  await setAppState('active');
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await launchPaywall();
  await press('Restore purchase');
  expect(screen.getByText(/nothing to restore/)).toBeOnTheScreen();
});

describe.each([BUY, 'Restore purchase'])('when "%s" fails', (action) => {
  let device;
  let settingsBefore;

  beforeEach(async () => {
    device = await launchPaywall();
    settingsBefore = useSettingsStore.getState();
    device.services.billing.setOwnership(true);
    device.outcomes.store = 'fail';
    await press(action);
  });

  it('reports an unreachable store', () => {
    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
  });

  it('changes no setting', () => {
    expect(useSettingsStore.getState()).toEqual(settingsBefore);
  });

  it('unlocks on Retry', async () => {
    device.outcomes.store = 'succeed';
    await press('Retry');
    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  });
});

it.each([
  '/search',
  '/providers',
  '/providers/edit',
  '/questions/templates',
  '/questions/template',
])('replaces the Pro route %s', async (url) => {
  await launchApp({ url });
  expect(getControl(BUY)).toBeOnTheScreen();
});

it.each([
  ['/paywall', '30-day report and PDF'],
  ['/paywall?feature=unknown', '30-day report and PDF'],
  ['/paywall?feature=photos', 'Up to 10 photos per exercise'],
  ['/search', 'Search all your history'],
  ['/providers', 'Your clinics and staff'],
  ['/questions/templates', 'Example and favourite questions'],
])('previews the feature of %s', async (url, title) => {
  await launchApp({ url });
  expect(getControl(`Example: ${title}`, 'image')).toBeOnTheScreen();
});

describe('a pending payment', () => {
  const NOTICE = /^The store is waiting for your payment/;
  let device: Awaited<ReturnType<typeof launchApp>>;

  beforeEach(async () => {
    device = await launchApp({ url: '/settings' });
    device.outcomes.store = 'pending';
    await press(/^Anbai Pro/);
    await press(BUY);
  });

  it('is remembered when the paywall is opened again', async () => {
    await press('Close');
    await press('Anbai Pro, Waiting for your payment');
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(getControl(BUY)).toBeDisabled();
  });

  it('is remembered across a restart without the store', async () => {
    device.outcomes.store = 'hang';
    await restartApp(device, '/paywall');
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('is learnt from the store when the app has no record of it', async () => {
    await act(() => saveSettings({ proPaymentPending: false }));
    await restartApp(device, '/paywall');
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('ends when the store reports no purchase', async () => {
    device.services.billing.setOwnership(false);
    await setAppState('active');
    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(getControl(BUY)).toBeEnabled();
  });

  it('ends when a restore finds nothing', async () => {
    jest.spyOn(device.services.billing, 'restore').mockResolvedValue('notFound');
    await press('Restore purchase');
    expect(getControl(BUY)).toBeEnabled();
  });
});
