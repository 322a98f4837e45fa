import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { DEFAULT_REMINDERS } from '@/lib/reminders/reminderSettings';
import type { LogError } from '@/services/services';

import { parseSettings, serializeSettings, type Settings } from './storedSettings';

const STORAGE_KEY = 'settings';

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  noticeAcceptedAt: null,
  proUnlocked: false,
  proCheckedAt: null,
  proPaymentPending: false,
  pdfIncludesFeelings: false,
  reminders: DEFAULT_REMINDERS,
  reminderOfferClosed: false,
};

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

/** Rejects when the read fails: starting with the defaults would overwrite the stored settings. */
export async function loadSettings(logError: LogError): Promise<void> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  if (text !== null) useSettingsStore.setState(parseSettings(text, logError));
}

/** Applies `changes` at once, and resolves when they are persisted. */
export async function saveSettings(changes: Partial<Settings>): Promise<void> {
  useSettingsStore.setState(changes);
  await AsyncStorage.setItem(STORAGE_KEY, serializeSettings(useSettingsStore.getState()));
}

export function useHasAcceptedNotices(): boolean {
  return useSettingsStore((settings) => settings.noticeAcceptedAt !== null);
}

export function useIsPro(): boolean {
  return useSettingsStore((settings) => settings.proUnlocked);
}
