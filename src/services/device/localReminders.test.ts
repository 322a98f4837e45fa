import { Platform } from 'react-native';

import { createClock } from '@/lib/time/createClock';

import * as library from '../../../test/support/mockNotifications';
import { createLocalReminders } from './localReminders';

jest.mock('expo-notifications', () => require('../../../test/support/mockNotifications'));

const isAndroid = Platform.OS === 'android';
const PAIN = { kind: 'pain', date: null, time: '08:05' };
// The day on which New York's clocks go forward.
const SUMMARY = { kind: 'summary', date: '2027-03-14', time: '21:00' };
const SCHEDULE = {
  reminders: [PAIN, SUMMARY],
  text: { title: 'Anbai', body: 'A moment for your diary.' },
  channelName: 'Reminders',
  utcOffset: '-05:00',
};
const clock = createClock(() => 'America/New_York');

let reminders;

beforeEach(() => {
  jest.clearAllMocks();
  library.resetNotifications();
  reminders = createLocalReminders(clock);
});

async function scheduleOne(reminder) {
  await reminders.replaceSchedule({ ...SCHEDULE, reminders: [reminder] });
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, true],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, false],
    [{ status: 'denied', granted: false, canAskAgain: true }, false],
    [{ status: 'denied', granted: false, canAskAgain: false }, false],
  ])('reads the answer %j as %s', async (response, expected) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await reminders.requestPermission('Reminders')).toBe(expected);
  });

  it('asks for alerts and sound, and not for a badge', async () => {
    await reminders.requestPermission('Reminders');

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  if (isAndroid) {
    it('creates the channel before the prompt', async () => {
      await reminders.requestPermission('Reminders');

      expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        library.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    });

    it("is missing while the app's notifications are blocked", async () => {
      library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

      expect(await reminders.hasPermission()).toBe(false);
    });

    it('is missing while the channel is blocked', async () => {
      const importance = library.AndroidImportance.NONE;
      library.getNotificationChannelAsync.mockResolvedValue({ importance });

      expect(await reminders.hasPermission()).toBe(false);
    });
  }
});

describe('schedule', () => {
  it('repeats a reminder without a date every day', async () => {
    expect((await scheduleOne(PAIN)).trigger).toMatchObject({ type: 'daily', hour: 8, minute: 5 });
  });

  it('keeps the clock time of a dated reminder across DST', async () => {
    expect((await scheduleOne(SUMMARY)).trigger).toEqual(
      isAndroid
        ? { type: 'date', channelId: 'reminders', date: Date.parse('2027-03-14T21:00:00-04:00') }
        : { type: 'calendar', year: 2027, month: 3, day: 14, hour: 21, minute: 0 },
    );
  });

  it('cancels a dropped reminder without scheduling the others again', async () => {
    await reminders.replaceSchedule(SCHEDULE);
    await reminders.replaceSchedule({ ...SCHEDULE, reminders: [PAIN] });

    expect(await library.getAllScheduledNotificationsAsync()).toHaveLength(1);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['time zone', { utcOffset: '+09:00' }],
    ['language', { text: { title: 'あんばい帳', body: '日記' } }],
  ])('replaces every request after a change of %s', async (_, changes) => {
    await reminders.replaceSchedule(SCHEDULE);
    await reminders.replaceSchedule({ ...SCHEDULE, ...changes });

    expect(await library.getAllScheduledNotificationsAsync()).toHaveLength(2);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(4);
  });

  it('sets the alarms again in a new process only on Android', async () => {
    await reminders.replaceSchedule(SCHEDULE);
    await createLocalReminders(clock).replaceSchedule(SCHEDULE);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(isAndroid ? 4 : 2);
  });

  it('completes a schedule that failed halfway', async () => {
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    await expect(reminders.replaceSchedule(SCHEDULE)).rejects.toThrow('Failed to schedule');
    await reminders.replaceSchedule(SCHEDULE);

    expect(await library.getAllScheduledNotificationsAsync()).toHaveLength(2);
  });

  it('removes pending and delivered notifications', async () => {
    await reminders.replaceSchedule(SCHEDULE);
    await reminders.removeAll();

    expect(await library.getAllScheduledNotificationsAsync()).toEqual([]);
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('taps', () => {
  const listener = jest.fn();

  it.each([PAIN, SUMMARY])('delivers the kind and date of a $kind reminder', async (reminder) => {
    reminders.subscribeToTaps(listener);
    library.storeResponse(await scheduleOne(reminder))();

    expect(listener.mock.calls).toEqual([[{ kind: reminder.kind, date: reminder.date }]]);
  });

  it('delivers the launching tap once, even when its event arrives later', async () => {
    const emitResponse = library.storeResponse(await scheduleOne(PAIN));
    reminders.subscribeToTaps(listener);
    emitResponse();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not deliver a handled tap to a later subscriber', async () => {
    library.storeResponse(await scheduleOne(PAIN));
    reminders.subscribeToTaps(jest.fn())();
    reminders.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([undefined, { kind: 'medicine' }, { kind: 'summary', date: 'soon' }])(
    'ignores a notification whose data is %j',
    (data) => {
      library.storeResponse({ content: { data } });
      reminders.subscribeToTaps(listener);

      expect(listener).not.toHaveBeenCalled();
    },
  );
});
