import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  launchApp,
  pressSystemBack,
  restartApp,
  setAppState,
} from '../support/launchApp';
import { chooseScore, getInput, getSliderValue, press, typeText } from '../support/user';

const DRAFT_NOTICE = 'Your unsaved changes from last time are back.';

describe('leaving the pain editor', () => {
  it('keeps the score and note after Android Back and "Keep editing"', async () => {
    await launchApp({ url: '/pain' });
    await chooseScore(7);
    await typeText('Note', 'Half a thought');
    await pressSystemBack();
    await press('Keep editing');

    expect(getSliderValue('Pain score')).toBe('7 out of 10');
    expect(getInput('Note')).toHaveDisplayValue('Half a thought');
  });

  it('closes only the prompt on a second Android Back', async () => {
    await launchApp({ url: '/pain' });
    await chooseScore(7);
    await pressSystemBack();
    await pressSystemBack();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen).toHavePathname('/pain');
  });

  it('does not ask when nothing has changed', async () => {
    await launchApp({ url: '/pain' });
    await press('Close');
    expect(screen).toHavePathname('/');
  });

  it('leaves no draft when Save follows the last keystroke at once', async () => {
    const device = await launchApp({ url: '/pain' });
    await chooseScore(7);
    await press('Save pain 7');
    await advanceTime(1000);
    expect(device.file.listRows('drafts')).toEqual([]);
  });

  it('leaves no draft of a change that was reverted just before closing', async () => {
    const device = await launchApp({ url: '/pain' });
    await press('Numb', 'checkbox');
    await advanceTime(500);
    await press('Numb', 'checkbox');
    await press('Close');
    expect(device.file.listRows('drafts')).toEqual([]);
  });

  it('can discard while the database is failing', async () => {
    const device = await launchApp({ url: '/pain' });
    await chooseScore(7);
    device.outcomes.database = 'failWrites';
    await press('Close');
    await press('Discard');
    expect(screen).toHavePathname('/');
  });
});

describe.each([
  ['/pain', 'Note'],
  ['/summary?date=2027-01-10', 'Good moments'],
  ['/exercise/edit', 'Instructions'],
])('the draft of %s', (url, label) => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ url });
    await typeText(label, 'Half a thought');
  });

  it('is restored with a notice after the app is terminated', async () => {
    await advanceTime(500);
    await restartApp(device, url);

    expect(getInput(label)).toHaveDisplayValue('Half a thought');
    expect(screen.getByText(DRAFT_NOTICE)).toBeOnTheScreen();
  });

  it('is written at once when the app enters the background', async () => {
    await setAppState('background');
    expect(device.file.listRows('drafts')).toHaveLength(1);
  });

  it('is deleted by Discard', async () => {
    await advanceTime(500);
    await press('Close');
    await press('Discard');

    expect(screen).toHavePathname('/');
    expect(device.file.listRows('drafts')).toEqual([]);
  });

  it('is cleared by "Start over"', async () => {
    await advanceTime(500);
    await restartApp(device, url);
    await press('Start over');

    expect(getInput(label)).toHaveDisplayValue('');
    expect(device.file.listRows('drafts')).toEqual([]);
  });
});
