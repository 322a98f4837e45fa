import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp, setAppState } from '../support/launchApp';
import { createEntry, createQuestion, createTime } from '../support/records';
import { restartWithDamagedTable } from '../support/storageFaults';
import {
  chooseScore,
  getControl,
  getSliderValue,
  listControlLabels,
  logPain,
  openTab,
  press,
  queryControl,
  typeText,
} from '../support/user';

async function saveFatigue(fatigue) {
  await press(/^Day summary/);
  await typeText('Fatigue', fatigue);
  await press(/^Save/);
}

describe('an entry at 03:00 on 10 January in Tokyo', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ now: '2027-01-10T03:00:00+09:00' });
    await logPain(6);
  });

  it('has that date on Today', () => {
    expect(getControl('Sunday, January 10, highest pain 6 out of 10', 'radio')).toBeChecked();
  });

  it('has that date in the Report', async () => {
    await openTab('Report');
    expect(getSliderValue('Pain by day')).toMatch(/^Sunday, January 10, Highest 6/);
  });

  it('has that date in the PDF', async () => {
    await openTab('Report');
    await press('Create PDF');
    expect(device.sharedPdfs[0].html).toMatch(/Sunday, January 10, 2027<\/h3>[^]*3:00[^]*6\/10/);
  });
});

it('cannot move past today', async () => {
  await launchApp();
  expect(getControl('Next day')).toBeDisabled();
});

it('reaches a record that travel has left on a later date', async () => {
  const entries = [createEntry()];
  await launchApp({ timeZone: 'Pacific/Honolulu', records: { entries } });
  await press('Next day');
  expect(getControl('Pain 5 out of 10, 8:00')).toBeOnTheScreen();
});

it("follows the device's clock format", async () => {
  await launchApp({ calendar: { uses24hourClock: false }, records: { entries: [createEntry()] } });
  expect(getControl(/^Pain 5 out of 10, 8:00\sAM$/)).toBeOnTheScreen();
});

it("follows the device's first weekday in the calendar", async () => {
  await launchApp({ url: '/calendar', calendar: { firstWeekday: 1 } });
  const labels = screen.getAllByText(/^(Sun|Mon)$/, { hidden: true });
  // The strip on Today, under the calendar, has the first two.
  expect(labels.slice(2).map(({ props }) => props.children)).toEqual(['Sun', 'Mon']);
});

it('opens a day from the calendar, which shows its highest score', async () => {
  const entries = [3, 8].map((intensity) =>
    createEntry({ intensity, occurredAt: createTime('08:00', '2026-12-24') }),
  );
  await launchApp({ records: { entries } });
  await press(/Choose a day$/);
  await press('Previous month');
  await press('Thursday, December 24, highest pain 8 out of 10', 'radio');

  expect(listControlLabels(/^Pain \d out of 10/)).toHaveLength(2);
});

describe('at midnight', () => {
  const BEFORE_MIDNIGHT = { now: createTime('23:59') };

  it('moves a user who is viewing today', async () => {
    await launchApp(BEFORE_MIDNIGHT);
    await advanceTime(60_000);
    expect(getControl(/^Today, Monday, January 11/)).toBeOnTheScreen();
  });

  it('leaves a user who is viewing an earlier day', async () => {
    await launchApp(BEFORE_MIDNIGHT);
    await press('Previous day');
    await advanceTime(60_000);
    expect(getControl(/^2 days ago, Saturday, January 9/)).toBeOnTheScreen();
  });

  it('leaves an open editor on its date', async () => {
    const device = await launchApp({ ...BEFORE_MIDNIGHT, url: '/pain' });
    await advanceTime(120_000);
    await chooseScore(3);
    await press('Save pain 3 for Jan 10');
    expect(device.file.listRows('pain_entries')).toMatchObject([{ local_date: '2027-01-10' }]);
  });
});

it('moves to the new day on resume', async () => {
  await launchApp();
  jest.setSystemTime(new Date(createTime('09:00', '2027-01-12')));
  await setAppState('active');
  expect(getControl(/^Today, Tuesday, January 12/)).toBeOnTheScreen();
});

it('records a summary on yesterday at 01:00', async () => {
  const device = await launchApp({ now: createTime('01:00') });
  await press('Still finishing Saturday?');
  await saveFatigue('4');
  expect(device.file.listRows('day_summaries')).toMatchObject([{ date: '2027-01-09' }]);
});

it('stops offering the previous day at 05:00', async () => {
  await launchApp({ now: createTime('05:00') });
  expect(queryControl(/^Still finishing/)).toBeNull();
});

it("keeps yesterday's summary apart from today's", async () => {
  const device = await launchApp();
  await press('Previous day');
  await saveFatigue('4');
  await press('Next day');
  await saveFatigue('7');

  expect(device.file.listRows('day_summaries')).toMatchObject([
    { date: '2027-01-09', fatigue: 4 },
    { date: '2027-01-10', fatigue: 7 },
  ]);
});

it('shows a failed read as an error, never as an empty day', async () => {
  const device = await launchApp();
  device.outcomes.database = 'failReads';
  await press('Previous day');

  expect(screen.getByText(/^Pain: could not be loaded/)).toBeOnTheScreen();
  expect(screen.queryByText('No entries for this day yet')).toBeNull();
});

describe('the strip', () => {
  const listStripDays = () =>
    listControlLabels(/pain/, 'radio').map((label) => label.match(/\d+/)[0]);

  beforeEach(() => launchApp({ now: createTime('12:00', '2027-01-13') }));

  it('shows the seven days that end today', () => {
    expect(listStripDays()).toEqual(['7', '8', '9', '10', '11', '12', '13']);
  });

  it('pages back by seven days', async () => {
    await press(/^Thursday, January 7/, 'radio');
    await press('Previous day');
    expect(listStripDays()).toEqual(['31', '1', '2', '3', '4', '5', '6']);
  });
});

it("shows each day's highest score as a numeral in the strip", async () => {
  const entries = [2, 3].map((intensity) =>
    createEntry({ intensity, occurredAt: createTime('08:00', '2027-01-08') }),
  );
  await launchApp({ records: { entries } });
  expect(getControl(/^Friday, January 8/, 'radio')).toHaveTextContent('Fri83');
});

describe('when the questions table is damaged', () => {
  beforeEach(async () => {
    const device = await launchApp({
      records: { entries: [createEntry()], questions: [createQuestion()] },
    });
    await restartWithDamagedTable(device, 'questions');
  });

  it('shows an error in place of that section', () => {
    expect(screen.getByText(/^Questions: could not be loaded/)).toBeOnTheScreen();
  });

  it('reads and logs pain', async () => {
    await logPain(9);
    expect(listControlLabels(/^Pain \d out of 10/)).toHaveLength(2);
  });
});

it('logs pain when the drafts table is damaged', async () => {
  const device = await launchApp();
  await restartWithDamagedTable(device, 'drafts');
  await logPain(9);
  expect(getControl(/^Pain 9 out of 10/)).toBeOnTheScreen();
});
