import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCalendars, useLocales } from 'expo-localization';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, BackHandler, Dimensions } from 'react-native';

import { ServicesProvider } from '@/context/ServicesProvider';
import { useDateStore } from '@/stores/dateStore';
import { useDialogStore } from '@/stores/dialogStore';
import { DEFAULT_SETTINGS, useSettingsStore } from '@/stores/settingsStore';
import { serializeSettings } from '@/stores/storedSettings';
import { useToastStore } from '@/stores/toastStore';
import { useTouchGuardStore } from '@/stores/touchGuardStore';

import { createTestDevice } from './createTestDevice';
import { NOW, storeRecords } from './records';
import { sqlJs } from './sqliteFile';

const appStateListeners = new Set();
const backListeners = new Set();

function captureListeners(emitter, listeners) {
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Advances the fake clock, and lets the resulting queries and renders finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render can start a query, whose result renders a component that starts another.
  for (let pass = 0; pass < 3; pass += 1) await act(() => jest.advanceTimersByTimeAsync(0));
}

async function startProcess(device, url) {
  const storedSettings = await AsyncStorage.getItem('settings');
  for (const store of [
    useDateStore,
    useDialogStore,
    useToastStore,
    useTouchGuardStore,
    useSettingsStore,
  ]) {
    store.setState(store.getInitialState());
  }
  await AsyncStorage.setItem('settings', storedSettings);

  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesProvider value={device.services}>{children}</ServicesProvider>
    ),
  });
  await advanceTime();
}

/** Renders the whole app on real SQLite and fake device services, and returns the device. */
export async function launchApp(options = {}) {
  const { url = '/', now = NOW, timeZone, records, settings, isPro = false } = options;
  const { deviceLanguages = ['en'], regionCode = 'JP', fontScale = 1, prepare } = options;

  await sqlJs;
  jest.useFakeTimers({ now: new Date(now) });
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  useLocales.mockReturnValue(deviceLanguages.map((languageCode) => ({ languageCode, regionCode })));
  useCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2, ...options.calendar }]);

  const state = { ...DEFAULT_SETTINGS, noticeAcceptedAt: now, proUnlocked: isPro, ...settings };
  await AsyncStorage.setItem('settings', serializeSettings(state));

  const device = createTestDevice({ timeZone, databaseBytes: options.databaseBytes });
  if (records) await storeRecords(device, records);
  await prepare?.(device);
  await startProcess(device, url);
  return device;
}

/** Ends the process without warning, as the system does, and starts the app again. */
export async function restartApp(device, url = '/') {
  // The old process loses the database first, so nothing that unmounting starts can write.
  device.restartProcess();
  screen.unmount();
  // This drops the pending timers. clearAllTimers would also reset the time.
  jest.useFakeTimers({ now: Date.now() });
  await startProcess(device, url);
}

export async function setAppState(status) {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime();
}

/** Like Android, offers the press to the newest listener first. */
export async function pressSystemBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}

/** Keeps the app in the background, where no timer fires, until the clock reads `time`. */
export async function resumeAt(time) {
  await setAppState('background');
  jest.setSystemTime(new Date(time));
  await setAppState('active');
}
