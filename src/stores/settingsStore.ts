import type { Language } from '@content/strings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Timestamp } from '@/lib/time/timestamp';
import type { ThemePreference } from '@/services/services';

export interface Settings {
  language: Language | 'system';
  theme: ThemePreference;
  noticeAcceptedAt: Timestamp | null;
  proUnlocked: boolean;
  proCheckedAt: Timestamp | null;
  /** Whether the PDF prints positive moments and concerns. */
  pdfIncludesFeelings: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  noticeAcceptedAt: null,
  proUnlocked: false,
  proCheckedAt: null,
  pdfIncludesFeelings: true,
};

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Rejects when the read fails: starting with the defaults would overwrite the stored settings. */
export async function loadSettings(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
  if (!useSettingsStore.persist.hasHydrated()) {
    throw new Error('Reading the "settings" key from AsyncStorage failed');
  }
}

/** Applies `changes` at once, and resolves when they are persisted. */
export async function saveSettings(changes: Partial<Settings>): Promise<void> {
  await useSettingsStore.setState(changes);
}

export function useHasAcceptedNotices(): boolean {
  return useSettingsStore((settings) => settings.noticeAcceptedAt !== null);
}

export function useIsPro(): boolean {
  return useSettingsStore((settings) => settings.proUnlocked);
}
