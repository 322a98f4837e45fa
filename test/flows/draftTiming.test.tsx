import { advanceTime, launchApp, setAppState } from '../support/launchApp';
import { chooseScore, press, typeText } from '../support/user';

const NOTE = 'Half a thought';

let device;

const readStoredDrafts = () => JSON.stringify(device.file.listRows('drafts'));

beforeEach(async () => {
  // Launching on Today makes the vacuum subscribe to the app's state before the editor does.
  device = await launchApp();
  await press('Pain: add an entry');
  await chooseScore(4);
  await advanceTime(1000);
});

it('writes the draft before the vacuum that the background also starts', async () => {
  const { database } = device.services;
  await database.runTransaction((writer) => writer.execAsync('UPDATE drafts SET id = id'));
  await typeText('Note', NOTE);
  const countBefore = device.file.getVacuumCount();
  const countsAtCommit = [];
  database.subscribe(() => countsAtCommit.push(device.file.getVacuumCount()));
  await setAppState('background');

  expect(countsAtCommit).toEqual([countBefore]);
  expect(device.file.getVacuumCount()).toBe(countBefore + 1);
});

it('writes the draft when the app switcher opens, from which iOS can end the app', async () => {
  await typeText('Note', NOTE);
  await setAppState('inactive');
  expect(readStoredDrafts()).toContain(NOTE);
});

it('writes at once a change that arrives in the background, where timers stop', async () => {
  await setAppState('background');
  await typeText('Note', NOTE);
  expect(readStoredDrafts()).toContain(NOTE);
});

it('waits for the interval again after a resume', async () => {
  await setAppState('background');
  await setAppState('active');
  await typeText('Note', NOTE);
  expect(readStoredDrafts()).not.toContain(NOTE);
});
