import { launchApp } from '../support/launchApp';
import { getControl, getInput, press, typeText } from '../support/user';

let device;

beforeEach(async () => {
  device = await launchApp();
  await press(/^Day summary/);
  await typeText('Fatigue', '11');
  await typeText('Good moments', 'Tea in the sun');
  await press('Save');
});

it('blocks Save with the range', () => {
  expect(getControl(/Enter a whole number from 0 to 10\./, 'alert')).toBeOnTheScreen();
  expect(device.file.listRows('day_summaries')).toEqual([]);
});

it('keeps the form, which saves once corrected', async () => {
  expect(getInput('Fatigue')).toHaveDisplayValue('11');
  await typeText('Fatigue', '10');
  await press('Save');

  expect(device.file.listRows('day_summaries')).toMatchObject([
    { fatigue: 10, positives: 'Tea in the sun' },
  ]);
});
