import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { darkColors } from '@/theme/colors';

import { launchApp, restartApp } from '../support/launchApp';
import { getControl, getTab, press } from '../support/user';

// Jest gives every asset the same value.
jest.mock('@content/helpAssets', () => ({
  HELP_ASSETS: { en: { pdf: 'English guide' }, ja: { pdf: 'Japanese guide' } },
}));

const launchSettings = () => launchApp({ url: '/settings' });

async function chooseJapanese() {
  await press(/^Language/);
  await press('日本語', 'radio');
}

it('applies a language at once and after a restart', async () => {
  const device = await launchSettings();
  await chooseJapanese();
  expect(getTab('設定')).toBeSelected();

  await restartApp(device);
  expect(screen.getByText('痛みの記録はまだありません')).toBeOnTheScreen();
});

it('applies the dark theme', async () => {
  await launchSettings();
  await press(/^Theme/);
  await press('Dark', 'radio');
  expect(getControl('Settings', 'header')).toHaveStyle({ color: darkColors.text });
});

it('reports a setting that could not be stored, and stores it on Retry', async () => {
  await launchSettings();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Injected failure'));
  await chooseJapanese();
  await press('Retry');
  expect(await AsyncStorage.getItem('settings')).toContain('"language":"ja"');
});

it.each([
  ['Medical notice', /not a medical device/],
  ['Where your data lives', /There is no account/],
  ['Privacy policy', /Its developer collects nothing/],
  ['Help Guide', /Log pain in three taps/],
  ['Open-source licences', /^@expo-google-fonts\/open-sans$/],
])('opens %s', async (rowName, text) => {
  await launchSettings();
  await press(rowName);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shows the privacy policy in Japanese', async () => {
  await launchApp({ url: '/privacy', deviceLanguages: ['ja'] });
  expect(getControl('記録の削除', 'header')).toBeOnTheScreen();
});

it('shows the guide PDF of the UI language', async () => {
  const device = await launchApp({ url: '/help', deviceLanguages: ['ja'] });
  await press('図解ガイド（PDF）');
  expect(device.viewedAssets).toEqual(['Japanese guide']);
});

it('reports a guide PDF that cannot be opened', async () => {
  const device = await launchApp({ url: '/help' });
  device.outcomes.sharing = 'fail';
  await press('Illustrated guide (PDF)');
  expect(getControl(/could not be opened/, 'alert')).toBeOnTheScreen();
});
