import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import { createDose, createMedicine, createTime } from '../support/records';
import {
  chooseTime,
  getControl,
  listControlLabels,
  press,
  pressTwice,
  queryControl,
  typeText,
} from '../support/user';

const ADD_DOSE = /^Record a dose: Loxoprofen/;
const DETAIL = '/medicine?id=medicine';

function launchWithMedicine(url, doses = [], options = {}) {
  return launchApp({
    url,
    records: { medicines: [createMedicine({ amount: '60 mg' })], doses },
    ...options,
  });
}

it('adds the first medicine from the invitation on Today', async () => {
  await launchApp();
  await press('Medicines, Add one to record when you take it');
  await typeText('Name', 'Pain patch');
  await press('Save');
  expect(getControl('Pain patch, Not recorded yet')).toBeOnTheScreen();
});

it('requires a name', async () => {
  await launchApp({ url: '/medicine/edit' });
  await press('Save');
  expect(getControl(/Enter a name for the medicine/, 'alert')).toBeOnTheScreen();
});

describe('on Today', () => {
  it('records a dose in one tap', async () => {
    await launchWithMedicine('/', [createDose({ takenAt: createTime('08:00') })]);
    await press(ADD_DOSE);
    expect(getControl('Loxoprofen 60 mg, 2 times today, last at 17:40')).toBeOnTheScreen();
  });

  it('records one dose for a double tap', async () => {
    const device = await launchWithMedicine('/');
    await pressTwice(ADD_DOSE);
    expect(device.file.listRows('medicine_doses')).toHaveLength(1);
  });

  it('undoes a dose', async () => {
    const device = await launchWithMedicine('/');
    await press(ADD_DOSE);
    await press('Undo');
    expect(device.file.listRows('medicine_doses')).toEqual([]);
  });

  it('names the date of the latest dose on a day without one', async () => {
    await launchWithMedicine('/', [createDose({ takenAt: createTime('08:00', '2027-01-03') })]);
    expect(getControl('Loxoprofen 60 mg, Last recorded Jan 3')).toBeOnTheScreen();
  });

  it('asks for the time of a dose on an earlier day', async () => {
    const device = await launchWithMedicine('/');
    await press('Previous day');
    await press(ADD_DOSE);
    await press('Bedtime, 22:00');
    expect(device.file.listRows('medicine_doses')).toMatchObject([
      { taken_at: createTime('22:00', '2027-01-09') },
    ]);
  });

  it('shows an earlier day with the amount then in force', async () => {
    await launchWithMedicine('/', [
      createDose({ takenAt: createTime('08:00', '2027-01-09'), amount: '30 mg' }),
    ]);
    await press('Previous day');
    expect(getControl('Loxoprofen 30 mg, Once, at 8:00')).toBeOnTheScreen();
  });
});

it('keeps the amount of each dose', async () => {
  await launchWithMedicine(DETAIL);
  await press('Record a dose');
  await press('Edit medicine');
  await typeText('Amount each time', '120 mg');
  await press('Save');
  await advanceTime(60_000);
  await press('Record a dose');
  expect(listControlLabels(/^Today, /)).toEqual(['Today, 17:40, 60 mg', 'Today, 17:41, 120 mg']);
});

it("edits a dose's time and note, and keeps its amount", async () => {
  await launchWithMedicine(DETAIL, [createDose({ amount: '30 mg' })]);
  await press(/^Today, 17:40/);
  await press(/, Change$/);
  await chooseTime(6, 15);
  await typeText('Note', 'With breakfast');
  await press('Save');
  expect(getControl('Today, 6:15, 30 mg · With breakfast')).toBeOnTheScreen();
});

it('omits a zero from the deletion of a medicine without doses', async () => {
  await launchWithMedicine('/medicine/edit?id=medicine');
  await press('Delete medicine');
  expect(screen.getByText('This cannot be undone.')).toBeOnTheScreen();
});

describe('the confirmation of a deletion', () => {
  let device;

  beforeEach(async () => {
    const doses = [createDose({ takenAt: createTime('08:00', '2027-01-03') })];
    device = await launchWithMedicine('/medicine/edit?id=medicine', doses);
    await press('Delete medicine');
  });

  it('states the dose count', () => {
    expect(screen.getByText(/also deletes 1 dose/)).toBeOnTheScreen();
  });

  it('deletes the doses too', async () => {
    await press('Delete');
    expect(device.file.dumpTables()).toMatchObject({ medicines: [], medicine_doses: [] });
  });

  it('offers Archive, which removes the medicine from Today', async () => {
    await press('Archive');
    expect(queryControl(ADD_DOSE)).toBeNull();
  });

  it('offers Archive, which keeps the medicine in its list', async () => {
    await press('Archive');
    await press(/^Medicines, /);
    await press('Archived', 'radio');
    expect(getControl('Loxoprofen, 60 mg')).toBeOnTheScreen();
  });
});

it('opens a dose from a search of its note', async () => {
  await launchWithMedicine('/search', [createDose({ note: 'With breakfast' })], { isPro: true });
  await typeText('Search your diary', 'breakfast');
  await press(/With breakfast$/);
  expect(getControl('Delete record')).toBeOnTheScreen();
});

it('says in the medical notice that there is no advice on medicines', async () => {
  await launchApp({ url: '/notice?type=medical' });
  expect(screen.getByText(/advice, including on medicines/)).toBeOnTheScreen();
});
