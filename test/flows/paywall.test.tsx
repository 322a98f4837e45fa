import { screen } from 'expo-router/testing-library';

import { STORE_TIMEOUT_MS } from '@/lib/pro/storeTimeout';
import { useSettingsStore } from '@/stores/settingsStore';

import { advanceTime, launchApp, restartApp, setAppState } from '../support/launchApp';
import { getControl, press, queryControl } from '../support/user';

const BUY = 'Buy Pro for ¥980';
const UNREACHABLE = 'Store unreachable, try later';
const UNLOCKED = 'Pro is unlocked. Thank you.';

function launchPaywall(store = 'succeed') {
  return launchApp({ url: '/paywall', prepare: (device) => (device.outcomes.store = store) });
}

it('disables buying while the price loads, and gives up after 15 s', async () => {
  await launchPaywall('hang');
  expect(getControl('Buy Pro')).toBeBusy();
  expect(getControl('Buy Pro')).toBeDisabled();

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

it('unlocks on resume when a pending payment has completed', async () => {
  const device = await launchPaywall('pending');
  await press(BUY);
  expect(screen.getByText(/waiting for your payment/)).toBeOnTheScreen();

  device.services.billing.setOwnership(true);
  await setAppState('active');
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await launchPaywall();
  await press('Restore purchase');
  expect(screen.getByText(/nothing to restore/)).toBeOnTheScreen();
});

it.each([BUY, 'Restore purchase'])(
  'changes nothing when "%s" fails, and unlocks on Retry',
  async (action) => {
    const device = await launchPaywall();
    const settings = useSettingsStore.getState();
    device.services.billing.setOwnership(true);
    device.outcomes.store = 'fail';
    await press(action);
    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
    expect(useSettingsStore.getState()).toEqual(settings);

    device.outcomes.store = 'succeed';
    await press('Retry');
    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  },
);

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
