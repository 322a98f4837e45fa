import { act, screen } from 'expo-router/testing-library';

import { useDateStore } from '@/stores/dateStore';

import { advanceTime, launchApp, restartApp, resumeAt, setAppState } from '../support/launchApp';
import { createTime, TODAY } from '../support/records';
import { chooseScore, getControl, press, queryControl } from '../support/user';

const YESTERDAY = '2027-01-09';

let device;

async function tapReminder(kind, date = null) {
  act(() => device.services.reminders.tapReminder({ kind, date }));
  await advanceTime();
}

async function launchByTap(kind, date = null, settings = {}) {
  const prepare = ({ services }) => services.reminders.tapReminder({ kind, date });
  device = await launchApp({ settings, prepare });
}

async function launchWithUnsavedScore() {
  device = await launchApp();
  await press('Pain: add an entry');
  await chooseScore(7);
}

it.each([
  ['pain', null, '/pain'],
  ['summary', YESTERDAY, `/summary?date=${YESTERDAY}`],
  ['exercises', YESTERDAY, '/'],
])('opens the screen of a %s reminder from a cold start', async (kind, date, expectedPath) => {
  await launchByTap(kind, date);

  expect(screen).toHavePathnameWithParams(expectedPath);
});

it('does not repeat the tap at the next launch', async () => {
  await launchByTap('pain');
  await restartApp(device);

  expect(screen).toHavePathname('/');
});

it('shows the notices first', async () => {
  await launchByTap('pain', null, { noticeAcceptedAt: null });

  expect(screen).toHavePathname('/onboarding');
});

it('starts a pain entry at the current time while Today shows an earlier day', async () => {
  device = await launchApp();
  await press('Previous day');
  await tapReminder('pain');

  expect(getControl(/Today.*17:40/)).toBeOnTheScreen();
});

it("opens the new day's summary when the tap arrives before the resume", async () => {
  device = await launchApp();
  await setAppState('background');
  jest.setSystemTime(new Date(createTime('21:00', '2027-01-12')));
  await tapReminder('summary', '2027-01-12');

  expect(getControl('Save')).toBeOnTheScreen();
  expect(screen).toHavePathnameWithParams('/summary?date=2027-01-12');
});

it("opens today's summary when travel has put the reminder's date ahead", async () => {
  device = await launchApp();
  device.timeZone = 'Pacific/Honolulu';
  await resumeAt(createTime('18:00'));
  await tapReminder('summary', TODAY);

  expect(screen).toHavePathnameWithParams(`/summary?date=${YESTERDAY}`);
});

it.each(['/report', '/privacy'])('returns from %s to today for exercises', async (url) => {
  device = await launchApp({ url });
  act(() => useDateStore.setState({ selectedDate: YESTERDAY }));
  await tapReminder('exercises', TODAY);

  expect(screen).toHavePathname('/');
  expect(useDateStore.getState().selectedDate).toBe(TODAY);
});

describe('over an editor with unsaved changes', () => {
  it.each(['pain', 'summary'])(
    'opens a %s editor on top, and returns to the changes',
    async (kind) => {
      await launchWithUnsavedScore();
      await tapReminder(kind, TODAY);
      expect(queryControl('Save pain 7')).toBeNull();
      await press('Close');

      expect(getControl('Save pain 7')).toBeOnTheScreen();
    },
  );

  it('stays in the editor for exercises, without a discard prompt', async () => {
    await launchWithUnsavedScore();
    await tapReminder('exercises', TODAY);

    expect(getControl('Save pain 7')).toBeOnTheScreen();
    expect(screen.getByText(/Your exercises are on Today/)).toBeOnTheScreen();
  });

  it("closes that editor's discard prompt", async () => {
    await launchWithUnsavedScore();
    await press('Close');
    await tapReminder('pain');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

it.each([
  [TODAY, '/'],
  [YESTERDAY, '/summary'],
])("over today's summary, Back after a reminder of %s leads to %s", async (date, expectedPath) => {
  device = await launchApp();
  await press(/^Day summary/);
  await tapReminder('summary', date);
  await press('Close');

  expect(screen).toHavePathname(expectedPath);
});
