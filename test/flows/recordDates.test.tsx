import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp, resumeAt } from '../support/launchApp';
import { createEntry, createExercise, createSummary, createTime, NOW } from '../support/records';
import {
  chooseScore,
  chooseTime,
  getControl,
  logPain,
  moveSummaryToPreviousDay,
  openTab,
  press,
  queryControl,
  typeText,
} from '../support/user';

const YESTERDAY = '2027-01-09';

function listMinutes(device, table = 'pain_entries') {
  return device.file
    .listRows(table)
    .map((row) => (row.occurred_at ?? row.completed_at).slice(0, 16));
}

describe('when an earlier day is shown', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ records: { exercises: [createExercise()] } });
    await press('Previous day');
  });

  it('stays there after a short absence', async () => {
    await resumeAt(createTime('17:44'));
    expect(getControl(/^Yesterday, /)).toBeOnTheScreen();
  });

  it.each([createTime('17:46'), createTime('09:00', '2027-01-13'), createTime('12:00')])(
    'logs pain at the current time after a resume at %s',
    async (time) => {
      await resumeAt(time);
      await logPain(9);
      expect(listMinutes(device)).toEqual([time.slice(0, 16)]);
    },
  );

  it('returns to today when its tab is tapped', async () => {
    await openTab('Today');
    expect(getControl(/^Today, Sunday/)).toBeOnTheScreen();
  });

  it('asks for the time of a pain entry, and names the date on both buttons', async () => {
    await press('Pain: add an entry for Jan 9');
    await press('Evening, 18:00');
    await chooseScore(6);
    await press('Save pain 6 for Jan 9');
    expect(listMinutes(device)).toEqual([`${YESTERDAY}T18:00`]);
  });

  it('records no completion when the time sheet is cancelled', async () => {
    await press(/^Mark done: Heel raises/);
    await press('Cancel');
    expect(device.file.listRows('exercise_completions')).toEqual([]);
  });

  it('marks an exercise done on that day from its own screen', async () => {
    await press(/^Heel raises/);
    await press('Mark done for Jan 9');
    await press('Another time');
    await chooseTime(15, 20);
    expect(listMinutes(device, 'exercise_completions')).toEqual([`${YESTERDAY}T15:20`]);
  });

  it('records a completion with a note on that day', async () => {
    await press(/^Heel raises/);
    await press('Mark done with a note');
    await press('Morning, 8:00');
    await press('Mark done for Jan 9');
    expect(listMinutes(device, 'exercise_completions')).toEqual([`${YESTERDAY}T08:00`]);
  });

  it('keeps the chosen time of an otherwise untouched entry on resume', async () => {
    await press('Pain: add an entry for Jan 9');
    await press('Evening, 18:00');
    await resumeAt(createTime('18:30'));
    expect(getControl('Yesterday, 18:00, Change')).toBeOnTheScreen();
  });
});

it.each([
  ['2027-01-07', /^3 days ago, Thursday, January 7/],
  ['2026-10-03', /^3 months ago, /],
  ['2024-12-24', /^2 years ago, /],
])('says how long ago %s is', async (date, label) => {
  const entries = [createEntry({ id: 'entry', occurredAt: createTime('08:00', date) })];
  await launchApp({ url: '/pain?id=entry', records: { entries } });
  await press(/^Save pain/);
  await press('View');
  expect(getControl(label)).toBeOnTheScreen();
});

it('returns to today after a short absence across midnight', async () => {
  await launchApp({ now: createTime('23:59') });
  await press('Previous day');
  await resumeAt(createTime('00:01', '2027-01-11'));
  expect(getControl(/^Today, Monday/)).toBeOnTheScreen();
});

describe('an entry opened at 23:58 and saved at 00:02', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ url: '/pain', now: createTime('23:58', YESTERDAY) });
    await advanceTime(4 * 60_000);
    await chooseScore(3);
    await press('Save pain 3 for Jan 9');
  });

  it('is confirmed with its date', () => {
    expect(screen.getByText('Pain 3 saved for Jan 9')).toBeOnTheScreen();
  });

  it('is shown by View', async () => {
    await press('View');
    expect(getControl('Pain 3 out of 10, 23:58')).toBeOnTheScreen();
  });

  it('leaves the next entry on the current date', async () => {
    await advanceTime(28 * 60_000);
    await logPain(5);
    expect(listMinutes(device)).toEqual([`${YESTERDAY}T23:58`, '2027-01-10T00:30']);
  });
});

it('opens Today from View after an entry is edited through Search', async () => {
  const entries = [createEntry({ note: 'Garden', occurredAt: createTime('08:00', YESTERDAY) })];
  await launchApp({ url: '/settings', isPro: true, records: { entries } });
  await press('Search');
  await typeText('Search your diary', 'garden');
  await press(/Garden$/);
  await press(/^Save pain/);
  await press('View');
  expect(getControl(/^Yesterday, Saturday/)).toBeOnTheScreen();
});

describe('a new entry left open', () => {
  const LATER = createTime('09:00', '2027-01-13');

  it('takes the current time on resume when it is untouched', async () => {
    const device = await launchApp({ url: '/pain' });
    await resumeAt(LATER);
    await chooseScore(9);
    await press('Save pain 9');
    expect(listMinutes(device)).toEqual([LATER.slice(0, 16)]);
  });

  it('writes no draft for that change of time', async () => {
    const device = await launchApp({ url: '/pain' });
    await resumeAt(LATER);
    await advanceTime(2000);
    expect(device.file.listRows('drafts')).toEqual([]);
  });

  it('keeps its time once it has a score', async () => {
    const device = await launchApp({ url: '/pain' });
    await chooseScore(4);
    await resumeAt(LATER);
    await press('Save pain 4 for Jan 10');
    expect(listMinutes(device)).toEqual([NOW.slice(0, 16)]);
  });
});

it('marks an exercise done now when its screen was opened from today, days earlier', async () => {
  const device = await launchApp({ records: { exercises: [createExercise()] } });
  await press(/^Heel raises/);
  await resumeAt(createTime('09:00', '2027-01-13'));
  await press('Mark done');
  expect(listMinutes(device, 'exercise_completions')).toEqual(['2027-01-13T09:00']);
});

it('opens the time sheet for a tick after "Still finishing"', async () => {
  await launchApp({ now: createTime('00:30'), records: { exercises: [createExercise()] } });
  await press('Still finishing Saturday?');
  await press(/^Mark done: Heel raises/);
  expect(screen.getByText('Heel raises: when on Sat, Jan 9?')).toBeOnTheScreen();
});

describe('across a DST transition', () => {
  it('subtracts a shortcut on the timeline', async () => {
    await launchApp({
      url: '/pain',
      timeZone: 'America/Santiago',
      now: '2027-09-05T01:10:00-03:00',
    });
    await press(/, Change$/);
    await press('30 min ago');
    expect(getControl('Yesterday, 23:40, Change')).toBeOnTheScreen();
  });

  it('takes the occurrence of a repeated time that has passed', async () => {
    const device = await launchApp({
      timeZone: 'America/New_York',
      now: '2027-11-07T01:00:00-05:00',
    });
    await logPain(5, [1, 45]);
    expect(device.file.listRows('pain_entries')).toMatchObject([
      { occurred_at: '2027-11-07T01:45:00-04:00' },
    ]);
  });
});

describe('the date of a day summary', () => {
  it('can be changed to the day that has just ended', async () => {
    const device = await launchApp({ url: '/summary?date=2027-01-10', now: createTime('00:20') });
    await typeText('Fatigue', '4');
    await moveSummaryToPreviousDay();
    await press('Save for Jan 9');
    expect(device.file.listRows('day_summaries')).toMatchObject([{ date: YESTERDAY, fatigue: 4 }]);
  });

  it('moves a saved summary with its sleep times', async () => {
    const summaries = [createSummary({ wakeTime: createTime('07:00') })];
    const device = await launchApp({ url: '/summary?date=2027-01-10', records: { summaries } });
    await moveSummaryToPreviousDay();
    await press('Save for Jan 9');
    expect(device.file.listRows('day_summaries')).toMatchObject([
      { date: YESTERDAY, wake_time: createTime('07:00', YESTERDAY) },
    ]);
  });

  it('cannot be a day that has a summary', async () => {
    const summaries = [createSummary({ date: YESTERDAY, fatigue: 7 })];
    await launchApp({ url: '/summary?date=2027-01-10', records: { summaries } });
    await moveSummaryToPreviousDay();
    expect(getControl(/already has a summary/, 'alert')).toBeOnTheScreen();
    expect(getControl('Set')).toBeDisabled();
  });
});

describe('an entry logged while the clock was ten years ahead', () => {
  const entries = [createEntry({ occurredAt: createTime('08:00', '2037-01-10') })];

  it('is one step after today', async () => {
    await launchApp({ records: { entries } });
    await press('Next day');
    expect(getControl('Pain 5 out of 10, 8:00')).toBeOnTheScreen();
  });

  it('is one step after this month in the calendar', async () => {
    await launchApp({ url: '/calendar', records: { entries } });
    await press('Next month');
    expect(getControl(/January 10, highest pain 5/, 'radio')).toBeEnabled();
  });

  it('is on a day that accepts no new record', async () => {
    await launchApp({ records: { entries, exercises: [createExercise()] } });
    await press('Next day');
    expect(queryControl(/^Pain: add|^Day summary/)).toBeNull();
    expect(queryControl(/^Mark done/)).toBeNull();
  });

  it.each(['/summary?date=2030-01-10', '/pain?date=2030-01-10&time=08:00'])(
    'does not let %s start a record',
    async (url) => {
      await launchApp({ url, records: { entries } });
      expect(screen.getByText('This record is no longer here')).toBeOnTheScreen();
    },
  );
});
