import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import { createExercise } from '../support/records';
import { logPain, openTab, press, queryControl, typeText } from '../support/user';

const records = { exercises: [createExercise({ photoCount: 2 })] };

it('offers no Undo for a completion that has been edited', async () => {
  await launchApp({ url: '/exercise?id=exercise', records });
  await press('Mark done');
  await press('Today, 17:40');
  await typeText('Note', 'One set only');
  await press('Save');
  expect(queryControl('Undo')).toBeNull();
});

it('withdraws Undo when another write follows', async () => {
  await launchApp({ url: '/questions/templates', isPro: true });
  await press('What options do I have?');
  await press('Favourite: What options do I have?', 'checkbox');
  expect(queryControl('Undo')).toBeNull();
});

describe('the toast of a saved entry', () => {
  beforeEach(async () => {
    await launchApp();
    await logPain(5);
  });

  it('shows on the screen under the editor', () => {
    expect(screen.getByText('Pain 5 saved')).toBeOnTheScreen();
  });

  it('does not follow the user to another screen', async () => {
    await openTab('Settings');
    expect(screen.queryByText('Pain 5 saved')).toBeNull();
  });

  it('does not return with its screen', async () => {
    await openTab('Settings');
    await openTab('Today');
    expect(screen.queryByText('Pain 5 saved')).toBeNull();
  });

  it('ends by itself', async () => {
    await advanceTime(4000);
    expect(screen.queryByText('Pain 5 saved')).toBeNull();
  });

  it('can be dismissed', async () => {
    await press('Dismiss message');
    expect(screen.queryByText('Pain 5 saved')).toBeNull();
  });
});

it('keeps a long message for longer than a short one', async () => {
  await launchApp({ url: '/settings' });
  await press('Restore purchase');
  await advanceTime(7000);
  expect(screen.getByText(/nothing to restore/)).toBeOnTheScreen();
});

describe('after a photo is removed', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ url: '/exercise/edit?id=exercise', isPro: true, records });
    await press('Remove photo 1');
  });

  it('restores it at its index with Undo', async () => {
    const photoRows = device.file.listRows('exercise_photos');
    await press('Undo');
    await press('Save');
    expect(device.file.listRows('exercise_photos')).toEqual(photoRows);
  });

  it('withdraws Undo when another photo is added', async () => {
    await press('Take photo');
    expect(queryControl('Undo')).toBeNull();
  });
});
