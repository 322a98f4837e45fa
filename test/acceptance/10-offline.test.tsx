import { screen } from 'expo-router/testing-library';

import { useSettingsStore } from '@/stores/settingsStore';

import { launchApp } from '../support/launchApp';
import { createEntry } from '../support/records';
import { chooseScore, getControl, logPain, openTab, press } from '../support/user';

function launchOffline(options) {
  return launchApp({ ...options, prepare: (device) => (device.outcomes.store = 'fail') });
}

const records = { entries: [createEntry({ intensity: 4 })] };

it('creates an entry', async () => {
  await launchOffline();
  await logPain(4);
  expect(getControl(/^Pain 4 out of 10/)).toBeOnTheScreen();
});

it('edits an entry', async () => {
  await launchOffline({ records });
  await press(/^Pain 4 out of 10/);
  await chooseScore(6);
  await press('Save pain 6');
  expect(getControl(/^Pain 6 out of 10/)).toBeOnTheScreen();
});

it('deletes an entry', async () => {
  const device = await launchOffline({ records });
  await press(/^Pain 4 out of 10/);
  await press('Delete entry');
  await press('Delete');
  expect(screen.getByText('No entries for this day yet')).toBeOnTheScreen();
  expect(device.file.listRows('pain_entries')).toEqual([]);
});

describe.each([false, true])('Restore purchase when proUnlocked is %s', (isPro) => {
  beforeEach(async () => {
    await launchOffline({ isPro });
    await openTab('Settings');
    await press('Restore purchase');
  });

  it('reports an unreachable store', () => {
    expect(screen.getByText('Store unreachable, try later')).toBeOnTheScreen();
  });

  it('keeps the Pro status', () => {
    expect(useSettingsStore.getState()).toMatchObject({ proUnlocked: isPro, proCheckedAt: null });
  });
});
