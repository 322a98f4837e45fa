import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { DEFAULT_REMINDERS } from '@/lib/reminders/reminderSettings';

import { storeDraft } from '../support/drafts';
import { advanceTime, launchApp, restartApp, resumeAt, setAppState } from '../support/launchApp';
import { listLoggedErrors } from '../support/loggedErrors';
import { createExercise, createSummary, createTime, storeRecords, TODAY } from '../support/records';
import { restartWithBlockedStatement } from '../support/storageFaults';
import { chooseTime, getControl, logPain, press, pressTwice, queryControl } from '../support/user';

const TOMORROW = '2027-01-11';
const ALL_ENABLED = {
  pain: { isEnabled: true, times: ['08:00', '19:00'] },
  summary: { isEnabled: true, times: ['21:00'] },
  exercises: { isEnabled: true, times: ['20:00'] },
};
const DENIAL = /Notifications for Anbai are not allowed/;

let device;

/** The app applies each change of the schedule after a delay. */
async function waitForSchedule() {
  await advanceTime(600);
}

async function launchWithReminders({
  reminders = ALL_ENABLED,
  permission = 'granted',
  ...options
} = {}) {
  device = await launchApp({
    ...options,
    settings: { reminders },
    prepare: ({ outcomes }) => Object.assign(outcomes, { notificationPermission: permission }),
  });
  await waitForSchedule();
}

function openReminders(options) {
  return launchWithReminders({ url: '/reminders', reminders: DEFAULT_REMINDERS, ...options });
}

function listScheduled(kind) {
  const reminders = device.services.reminders.getSchedule()?.reminders ?? [];
  return reminders.filter((reminder) => kind === undefined || reminder.kind === kind);
}

async function listPainTimes() {
  await waitForSchedule();
  return listScheduled('pain').map(({ time }) => time);
}

function countSwitchesOn() {
  return screen.queryAllByRole('switch', { checked: true }).length;
}

describe('settings', () => {
  it('opens from Settings without Pro, with all three off', async () => {
    await openReminders({ url: '/settings' });
    await press('Reminders');

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
    expect(listScheduled()).toEqual([]);
  });

  it('keeps a reminder on after a restart', async () => {
    await openReminders();
    await press(/^Pain/, 'switch');
    await restartApp(device, '/reminders');

    expect(getControl(/^Pain/, 'switch')).toBeChecked();
    expect(await listPainTimes()).toEqual(['08:00', '19:00']);
  });

  it('cancels a reminder that is turned off', async () => {
    await openReminders({ reminders: ALL_ENABLED });
    await press(/^Pain/, 'switch');

    expect(await listPainTimes()).toEqual([]);
  });

  it('changes a time', async () => {
    await openReminders({ reminders: ALL_ENABLED });
    await press('19:00');
    await chooseTime(6, 30);

    expect(await listPainTimes()).toEqual(['06:30', '08:00']);
  });

  it('adds times up to four', async () => {
    await openReminders({ reminders: ALL_ENABLED });
    for (let count = 0; count < 2; count += 1) {
      await press('Add a time');
      await press('Set');
    }

    expect(await listPainTimes()).toEqual(['08:00', '12:00', '15:00', '19:00']);
    expect(queryControl('Add a time')).toBeNull();
  });

  it('removes any time but the last', async () => {
    await openReminders({ reminders: ALL_ENABLED });
    await press(/^0?8:00/);
    await press('Clear');
    await press('19:00');

    expect(await listPainTimes()).toEqual(['19:00']);
    expect(queryControl('Clear')).toBeNull();
  });

  it('refuses a time that is already set', async () => {
    await openReminders({ reminders: ALL_ENABLED });
    await press(/^0?8:00/);
    await chooseTime(19, 0);

    expect(screen.getByText('There is already a reminder at 19:00.')).toBeOnTheScreen();
    expect(await listPainTimes()).toEqual(['08:00', '19:00']);
  });

  it('says that the exercise reminder waits for an active exercise', async () => {
    await openReminders({ reminders: ALL_ENABLED });

    expect(screen.getByText(/once you have an active exercise/)).toBeOnTheScreen();
    expect(listScheduled('exercises')).toEqual([]);
  });
});

describe('permission', () => {
  it('is requested once, when the first reminder is turned on', async () => {
    await openReminders({ permission: 'grantOnRequest' });
    const requestPermission = jest.spyOn(device.services.reminders, 'requestPermission');
    expect(device.outcomes.notificationPermission).toBe('grantOnRequest');
    await pressTwice(/^Pain/, 'switch');
    await press(/^Day summary/, 'switch');

    expect(requestPermission).toHaveBeenCalledTimes(1);
    expect(countSwitchesOn()).toBe(2);
  });

  it("leaves the switch off after a denial, and links to the system's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openReminders({ permission: 'denied' });
    await press(/^Pain/, 'switch');
    await press('Open the phone’s settings');

    expect(countSwitchesOn()).toBe(0);
    expect(await listPainTimes()).toEqual([]);
    expect(openSettings).toHaveBeenCalled();
  });

  it('shows no reminder as on once it is revoked', async () => {
    await openReminders({ reminders: ALL_ENABLED });
    device.outcomes.notificationPermission = 'denied';
    await resumeAt(createTime('17:45'));

    expect(screen.getByText(DENIAL)).toBeOnTheScreen();
    expect(countSwitchesOn()).toBe(0);
  });

  it("starts the chosen reminder once the system's settings allow it", async () => {
    await openReminders({ permission: 'denied' });
    await press(/^Pain/, 'switch');
    await waitForSchedule();
    device.outcomes.notificationPermission = 'granted';
    await resumeAt(createTime('17:45'));

    expect(screen.queryByText(DENIAL)).toBeNull();
    expect(await listPainTimes()).toEqual(['08:00', '19:00']);
  });

  it('reports a request that fails', async () => {
    await openReminders({ permission: 'grantOnRequest' });
    device.outcomes.notificationPermission = 'fail';
    await press(/^Pain/, 'switch');

    expect(screen.getByText(/That did not work/)).toBeOnTheScreen();
    expect(countSwitchesOn()).toBe(0);
  });
});

describe('schedule', () => {
  it('is not touched before Today has shown its records', async () => {
    await launchWithReminders();
    const { reminders } = device.services;
    const spies = Object.keys(reminders).map((name) => jest.spyOn(reminders, name));
    await restartWithBlockedStatement(device, 'FROM medicines');
    await advanceTime(1000);

    expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  it("skips today's summary when the user saves one and leaves at once", async () => {
    await launchWithReminders();
    expect(listScheduled('summary')[0].date).toBe(TODAY);
    await storeRecords(device, { summaries: [createSummary()] });
    await setAppState('background');

    expect(listScheduled('summary')[0].date).toBe(TOMORROW);
  });

  it("skips today's exercises once they are marked done", async () => {
    await launchWithReminders({ records: { exercises: [createExercise()] } });
    expect(listScheduled('exercises')[0].date).toBe(TODAY);
    await press(/^Mark done: Heel raises/);
    await waitForSchedule();

    expect(listScheduled('exercises')[0].date).toBe(TOMORROW);
  });

  it.each([
    ['a draft', () => storeDraft(device, { type: 'summary', values: { date: TODAY } })],
    ['a pain entry', () => logPain(4)],
    ['a resume', () => resumeAt(createTime('18:00'))],
  ])('is not applied again after %s', async (_, runEvent) => {
    await launchWithReminders();
    const replaceSchedule = jest.spyOn(device.services.reminders, 'replaceSchedule');
    await runEvent();
    await waitForSchedule();

    expect(replaceSchedule).not.toHaveBeenCalled();
  });

  it('reaches four weeks past a later resume', async () => {
    await launchWithReminders();
    await resumeAt(createTime('08:00', '2027-03-01'));

    expect(listScheduled('summary').at(-1).date).toBe('2027-03-28');
  });

  it('is applied again in a new time zone', async () => {
    await launchWithReminders();
    device.timeZone = 'Asia/Bangkok';
    await resumeAt(createTime('18:00'));

    expect(device.services.reminders.getSchedule().utcOffset).toBe('+07:00');
  });

  it("follows the app's language", async () => {
    await launchWithReminders({ url: '/settings' });
    await press(/^Language/);
    await press('日本語', 'radio');
    await waitForSchedule();

    expect(device.services.reminders.getSchedule().text).toEqual({
      title: 'あんばい帳',
      body: '日記をひらく時間です。',
    });
  });

  it('offers Retry when it cannot be applied', async () => {
    await openReminders();
    device.outcomes.reminders = 'fail';
    await press(/^Pain/, 'switch');
    await waitForSchedule();
    expect(listLoggedErrors()).toEqual(['applyReminderSchedule: Injected reminders failure']);
    device.outcomes.reminders = 'succeed';
    await press('Retry');

    expect(listScheduled('pain')).toHaveLength(2);
  });
});
