import { type Language, LANGUAGES } from '@content/strings';
import { boolean, nullable, picklist, string } from 'valibot';

import { type FieldSchemas, parseFields } from '@/lib/forms/parseFields';
import { REMINDER_SETTINGS_SCHEMA, type ReminderSettings } from '@/lib/reminders/reminderSettings';
import type { Timestamp } from '@/lib/time/timestamp';
import type { LogError, ThemePreference } from '@/services/services';

export interface Settings {
  language: Language | 'system';
  theme: ThemePreference;
  noticeAcceptedAt: Timestamp | null;
  proUnlocked: boolean;
  proCheckedAt: Timestamp | null;
  /** True from the store's "pending" until its next conclusive answer. */
  proPaymentPending: boolean;
  /** Whether the PDF prints positive moments and concerns. */
  pdfIncludesFeelings: boolean;
  reminders: ReminderSettings;
  /** Set once the user has followed or dismissed Today's offer, or has turned a reminder on. */
  reminderOfferClosed: boolean;
}

const FORMAT_VERSION = 2;

const FIELD_SCHEMAS: FieldSchemas<Settings> = {
  language: picklist(['system', ...LANGUAGES]),
  theme: picklist(['system', 'light', 'dark']),
  noticeAcceptedAt: nullable(string()),
  proUnlocked: boolean(),
  proCheckedAt: nullable(string()),
  proPaymentPending: boolean(),
  pdfIncludesFeelings: boolean(),
  reminders: REMINDER_SETTINGS_SCHEMA,
  reminderOfferClosed: boolean(),
};

/** A JSON member whose value is a boolean, or a string without escapes or control characters. */
const INTACT_MEMBER_PATTERN = /"\w+":(?:true|false|"[^"\\\x00-\x1f]*")/g;

function parseDocument(text: string, logError: LogError): { state?: unknown; version?: unknown } {
  try {
    return JSON.parse(text) ?? {};
  } catch (error) {
    logError('parseSettings', error);
    const members = text.match(INTACT_MEMBER_PATTERN) ?? [];
    return { state: JSON.parse(`{${members.join(',')}}`) };
  }
}

/** Returns the valid fields of `text`, even when it is truncated or otherwise not JSON. */
export function parseSettings(text: string, logError: LogError): Partial<Settings> {
  const { state, version } = parseDocument(text, logError);
  const settings = parseFields(FIELD_SCHEMAS, state);
  // Version 1 included feelings in the PDF by default, so its value is not the user's consent.
  return version === FORMAT_VERSION ? settings : { ...settings, pdfIncludesFeelings: false };
}

export function serializeSettings(settings: Settings): string {
  return JSON.stringify({ state: settings, version: FORMAT_VERSION });
}
