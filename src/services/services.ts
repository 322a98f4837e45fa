import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Documents } from './documents';
import type { PhotoPicker, PhotoStorage } from './photos';
import type { Reminders } from './reminders';
import type { ScreenReader } from './screenReader';

export type LogError = (operation: string, error: unknown) => void;

export type ThemePreference = 'system' | 'light' | 'dark';

/** Everything that the app needs from the device. Each entry point supplies one. */
export interface Services {
  database: Database;
  clock: Clock;
  billing: Billing;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  documents: Documents;
  reminders: Reminders;
  screenReader: ScreenReader;
  createId(): string;
  /** Records a handled failure on this device. `operation` is a constant, never the user's text. */
  logError: LogError;
  clearErrorLog(): void;
  /** Applies the theme to native UI, such as the keyboard and pickers. */
  setNativeTheme(preference: ThemePreference): void;
}
