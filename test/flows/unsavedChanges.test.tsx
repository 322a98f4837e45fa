import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp, pressSystemBack } from '../support/launchApp';
import { chooseScore, getInput, getSliderValue, press, typeText } from '../support/user';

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
    await advanceTime(1000);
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
