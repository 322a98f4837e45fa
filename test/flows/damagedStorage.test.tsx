import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { useSettingsStore } from '@/stores/settingsStore';

import { launchApp, restartApp } from '../support/launchApp';
import { allowLoggedError } from '../support/loggedErrors';
import { createEntry, createExercise, createQuestion } from '../support/records';
import { restartWithDamagedTable, restartWithUnreadableSettings } from '../support/storageFaults';
import { deleteAll, getControl, logPain, press, queryControl } from '../support/user';

const records = {
  entries: [createEntry({ intensity: 7 })],
  exercises: [createExercise({ photoCount: 2 })],
  questions: [createQuestion()],
};

let device;

beforeEach(async () => {
  device = await launchApp({ records, isPro: true, settings: { language: 'en', theme: 'dark' } });
});

describe('damaged settings', () => {
  async function restartWithSettings(changeText) {
    allowLoggedError(/^parseSettings/);
    const text = await AsyncStorage.getItem('settings');
    const damagedText = changeText(text);
    expect(damagedText).not.toBe(text);
    await AsyncStorage.setItem('settings', damagedText);
    await restartApp(device);
  }

  it('resets only an invalid field', async () => {
    const settings = useSettingsStore.getState();
    await restartWithSettings((text) => text.replace('"en"', '"fr"'));
    expect(useSettingsStore.getState()).toEqual({ ...settings, language: 'system' });
  });

  it('keeps the fields before a truncation', async () => {
    const settings = useSettingsStore.getState();
    await restartWithSettings((text) => text.slice(0, text.indexOf('"proUnlocked"') + 16));
    expect(useSettingsStore.getState()).toEqual({ ...settings, proUnlocked: false });
  });

  it.each([
    ['truncated', (text) => text.slice(0, -10)],
    ['of an unknown language', (text) => text.replace('"en"', '"fr"')],
    ['of an unknown version', (text) => text.replace('"version":2', '"version":7')],
  ])('opens the diary when they are %s', async (_, changeText) => {
    await restartWithSettings(changeText);
    expect(getControl(/^Pain 7 out of 10/)).toBeOnTheScreen();
  });

  it.each(['', 'null', '{"state":7}'])('shows the notices again for %p', async (text) => {
    await restartWithSettings(() => text);
    expect(getControl('Continue')).toBeOnTheScreen();
  });

  it('does not offer to delete the diary when they cannot be read', async () => {
    await restartWithUnreadableSettings(device);
    expect(getControl('Retry')).toBeOnTheScreen();
    expect(queryControl('Delete all data')).toBeNull();
  });
});

it('deletes all data when a table cannot be read', async () => {
  await restartWithDamagedTable(device, 'questions', '/settings');
  await deleteAll('DELETE');
  expect(Object.values(device.file.dumpTables()).flat()).toEqual([]);
});

describe('a file that is not a database', () => {
  let damagedBytes;

  beforeEach(async () => {
    allowLoggedError(/^openDatabase: file is not a database/);
    damagedBytes = device.file.readBytes().fill(0xff, 0, 16);
    device.file.writeBytes(damagedBytes);
    await restartApp(device);
  });

  it('is unchanged without the confirmation word', async () => {
    await deleteAll('yes');
    expect(device.file.readBytes().equals(damagedBytes)).toBe(true);
  });

  it('is replaced from the failure screen by a diary that accepts entries', async () => {
    await deleteAll('DELETE');
    await logPain(3);
    expect(device.file.listRows('pain_entries')).toMatchObject([{ intensity: 3 }]);
  });

  it('is deleted with its photos', async () => {
    await deleteAll('DELETE');
    expect(device.photoFiles).toEqual({});
  });
});

describe('photos beside a zero-byte database', () => {
  const PHOTOS = ['photo-0', 'photo-1'];

  beforeEach(async () => {
    device.file.writeBytes(new Uint8Array());
    await restartApp(device);
  });

  it('are kept', () => {
    expect(screen.getByText('No entries for this day yet')).toBeOnTheScreen();
    expect(Object.values(device.photoFiles)).toEqual(PHOTOS);
  });

  it('are kept at a later launch', async () => {
    await restartApp(device);
    expect(Object.values(device.photoFiles)).toEqual(PHOTOS);
  });

  it('are kept when the exercise editor deletes a newer photo', async () => {
    await restartApp(device, '/exercise/edit');
    await press('Take photo');
    await press('Close');
    await press('Discard');
    expect(Object.values(device.photoFiles)).toEqual(PHOTOS);
  });

  it('are deleted by Delete all data', async () => {
    await restartApp(device, '/settings');
    await deleteAll('DELETE');
    expect(device.photoFiles).toEqual({});
  });
});
