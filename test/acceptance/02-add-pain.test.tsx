import { launchApp } from '../support/launchApp';
import { chooseScore, getControl, getSliderValue, press, tapBody } from '../support/user';

const LISTED_ENTRY = 'Pain 7 out of 10, 17:40, Right knee, left shoulder · Burning';

beforeEach(async () => {
  await launchApp();
  await press('Pain: add an entry');
  await chooseScore(7);
  await tapBody(-26, 305);
  await tapBody(45, 100);
  await press('Burning', 'checkbox');
  await press('Save pain 7');
});

it('lists the entry with its score and areas', () => {
  expect(getControl(LISTED_ENTRY)).toBeOnTheScreen();
});

it('reopens the entry with the same values', async () => {
  await press(LISTED_ENTRY);

  expect(getSliderValue('Pain score')).toBe('7 out of 10');
  expect(getControl('Right knee', 'checkbox')).toBeChecked();
  expect(getControl('Left shoulder', 'checkbox')).toBeChecked();
  expect(getControl('Burning', 'checkbox')).toBeChecked();
  expect(getControl('Aching', 'checkbox')).not.toBeChecked();
});
