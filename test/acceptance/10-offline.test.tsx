import { screen } from 'expo-router/testing-library';

import { useSettingsStore } from '@/stores/settingsStore';

import { launchApp } from '../support/launchApp';
import { chooseScore, getControl, logPain, openTab, press } from '../support/user';

function launchOffline(options) {
  return launchApp({ ...options, prepare: (device) => (device.outcomes.store = 'fail') });
}

it('creates, edits and deletes an entry', async () => {
  const device = await launchOffline();
  await logPain(4);
  await press(/^Pain 4 out of 10/);
  await chooseScore(6);
  await press('Save pain 6');
  expect(getControl(/^Pain 6 out of 10/)).toBeOnTheScreen();

  await press(/^Pain 6 out of 10/);
  await press('Delete entry');
  await press('Delete');
  expect(screen.getByText('No entries for this day yet')).toBeOnTheScreen();
  expect(device.file.listRows('pain_entries')).toEqual([]);
});

it.each([false, true])('reports an unreachable store and keeps proUnlocked %s', async (isPro) => {
  await launchOffline({ isPro });
  await openTab('Settings');
  await press('Restore purchase');

  expect(screen.getByText('Store unreachable, try later')).toBeOnTheScreen();
  expect(useSettingsStore.getState()).toMatchObject({ proUnlocked: isPro, proCheckedAt: null });
});
