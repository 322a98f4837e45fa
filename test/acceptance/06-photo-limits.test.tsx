import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import { getInput, press, typeText } from '../support/user';

const LIMIT_MESSAGE = 'An exercise holds up to 10 photos, so no more were added.';

async function startExercise(isPro) {
  const device = await launchApp({ url: '/exercise/edit', isPro });
  await typeText('Name', 'Bridge');
  await typeText('Instructions', 'Lift the hips.');
  return device;
}

it("opens the paywall for a free user's second photo", async () => {
  const device = await startExercise(false);
  await press('Choose photo');
  await press('Choose photo');

  expect(screen).toHavePathname('/paywall');
  expect(Object.keys(device.photoFiles)).toHaveLength(1);
});

it('returns to the intact form after a purchase', async () => {
  await startExercise(false);
  await press('Choose photo');
  await press('Choose photo');
  await press('Buy Pro for ¥980');
  await press('Continue');
  await press('Choose photo');

  expect(getInput('Name')).toHaveDisplayValue('Bridge');
  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
});

it('accepts ten photos from a Pro user and refuses the eleventh', async () => {
  const device = await startExercise(true);
  for (let count = 0; count < 11; count += 1) await press('Take photo');
  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();

  await press('Save');
  expect(device.file.listRows('exercise_photos')).toHaveLength(10);
});

it('refuses the eleventh photo of one selection', async () => {
  const device = await startExercise(true);
  device.outcomes.photoPicker = 'pickEleven';
  await press('Choose photo');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(Object.keys(device.photoFiles)).toHaveLength(10);
});
