// Metro evaluates the library at its first use. Reading one of its exports at module level, or in
// the body of createLocalReminders, would move that into the launch.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { Clock } from '../clock';
import type { Reminder, Reminders, ReminderSchedule, ReminderTap } from '../reminders';

const CHANNEL_ID = 'reminders';

const TAP_SCHEMA = v.object({
  kind: v.picklist(['pain', 'summary', 'exercises']),
  date: v.nullish(v.pipe(v.string(), v.isoDate()), null),
});

/** Creates or renames the channel. Android 13 shows its permission prompt only once one exists. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function hasPermission(): Promise<boolean> {
  const { granted, status } = await getPermissionsAsync();
  if (Platform.OS !== 'android') return granted;
  // Android can block the app's notifications, or only this channel, while `granted` stays true.
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return granted && status !== 'denied' && channel?.importance !== AndroidImportance.NONE;
}

function buildTrigger(clock: Clock, { date, time }: Reminder): NotificationTriggerInput {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  if (date === null) {
    return { type: SchedulableTriggerInputTypes.DAILY, channelId: CHANNEL_ID, hour, minute };
  }
  if (Platform.OS === 'ios') {
    // Without a time zone, it follows the phone's. Android has no calendar trigger.
    const [year, month, day] = date.split('-').map(Number);
    return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
  }
  const epochMs = Date.parse(clock.getTimestampAt(date, time));
  return { type: SchedulableTriggerInputTypes.DATE, channelId: CHANNEL_ID, date: epochMs };
}

/** Holds all that the request depends on, so that an equal identifier means an equal request. */
function buildIdentifier(reminder: Reminder, { utcOffset, text }: ReminderSchedule): string {
  const { kind, date, time } = reminder;
  return [kind, date ?? 'daily', time, utcOffset, text.title, text.body].join(' ');
}

/** The library keeps the last response until it is cleared, and stores it before each event. */
function takeLastTap(): ReminderTap | null {
  const response = getLastNotificationResponse();
  if (!response) return null;
  clearLastNotificationResponse();
  const result = v.safeParse(TAP_SCHEMA, response.notification.request.content.data);
  return result.success ? result.output : null;
}

export function createLocalReminders(clock: Clock): Reminders {
  // A force stop on Android drops the alarms, while the library still lists their requests.
  let areListedRequestsActive = Platform.OS !== 'android';

  return {
    hasPermission,

    async requestPermission(channelName) {
      await saveChannel(channelName);
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return hasPermission();
    },

    async replaceSchedule(schedule) {
      const expected = new Map(
        schedule.reminders.map((reminder) => [buildIdentifier(reminder, schedule), reminder]),
      );
      const listed = (await getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      );
      // Cancelling comes first, so that the two schedules together never exceed iOS's limit.
      for (const identifier of listed) {
        if (!expected.has(identifier)) await cancelScheduledNotificationAsync(identifier);
      }
      if (expected.size > 0) await saveChannel(schedule.channelName);
      for (const [identifier, reminder] of expected) {
        if (areListedRequestsActive && listed.includes(identifier)) continue;
        const { kind, date } = reminder;
        await scheduleNotificationAsync({
          identifier,
          content: { ...schedule.text, sound: true, data: date ? { kind, date } : { kind } },
          trigger: buildTrigger(clock, reminder),
        });
      }
      areListedRequestsActive = true;
    },

    async removeAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },

    subscribeToTaps(listener) {
      function deliverLastTap(): void {
        const tap = takeLastTap();
        if (tap) listener(tap);
      }
      // Without a handler, a reminder that is due while the app is open is dropped.
      setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
      });
      const subscription = addNotificationResponseReceivedListener(deliverLastTap);
      deliverLastTap();
      return () => subscription.remove();
    },
  };
}
