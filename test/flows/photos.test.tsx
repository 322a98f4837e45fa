import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';

import { advanceTime, launchApp, restartApp } from '../support/launchApp';
import { createExercise } from '../support/records';
import { getControl, getInput, press, typeText } from '../support/user';

const EDITOR = '/exercise/edit?id=exercise';

let device;

beforeEach(async () => {
  const records = { exercises: [createExercise({ photoCount: 2 })] };
  device = await launchApp({ url: EDITOR, isPro: true, records });
});

async function listSavedPhotos() {
  const paths = await listPhotoPaths(device.services.database, 'exercise');
  return paths.map((path) => device.photoFiles[path]);
}

it('reorders photos', async () => {
  await press('Move photo 2 earlier');
  await press('Save');
  expect(await listSavedPhotos()).toEqual(['photo-1', 'photo-0']);
});

it('deletes the file of a removed photo after Save', async () => {
  await press('Remove photo 1');
  await press('Save');
  expect(Object.values(device.photoFiles)).toEqual(['photo-1']);
});

describe('when changes are discarded', () => {
  beforeEach(async () => {
    await press('Remove photo 1');
    await press('Take photo');
    await press('Close');
    await press('Discard');
  });

  it('keeps the saved photos', async () => {
    expect(await listSavedPhotos()).toEqual(['photo-0', 'photo-1']);
  });

  it('deletes the new file', () => {
    expect(Object.keys(device.photoFiles)).toHaveLength(2);
  });
});

it('leaves no draft when the picker is cancelled', async () => {
  device.outcomes.photoPicker = 'cancel';
  await press('Take photo');
  expect(device.file.listRows('drafts')).toEqual([]);
});

it('asks before closing while a photo is being imported', async () => {
  jest
    .spyOn(device.services.photoStorage, 'importPhoto')
    .mockReturnValue(new Promise(() => undefined));
  await press('Take photo');
  await press('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('when the permission is denied', () => {
  beforeEach(async () => {
    device.outcomes.photoPicker = 'deny';
    await press('Take photo');
  });

  it('shows the reason', () => {
    expect(getControl(/not allowed to use the camera/, 'alert')).toBeOnTheScreen();
  });

  it('links to Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('still saves the exercise', async () => {
    await typeText('Name', 'Renamed');
    await press('Save');
    expect(device.file.listRows('exercises')).toMatchObject([{ name: 'Renamed' }]);
  });
});

describe.each([
  ['photoPicker', 'pickPhotos'],
  ['photoStorage', 'importPhoto'],
])('when %s.%s fails once', (service, method) => {
  beforeEach(async () => {
    jest.spyOn(device.services[service], method).mockRejectedValueOnce(new Error('Injected'));
    await press('Take photo');
  });

  it('shows an error', () => {
    expect(getControl(/A photo could not be added/, 'alert')).toBeOnTheScreen();
  });

  it('adds the photo on another try', async () => {
    await press('Take photo');
    await press('Save');
    expect(await listSavedPhotos()).toEqual(['photo-0', 'photo-1', expect.any(String)]);
  });
});

describe.each(['clearCache', 'listPaths', 'deletePhoto'])('while %s fails', (method) => {
  let spy;

  beforeEach(async () => {
    spy = jest.spyOn(device.services.photoStorage, method).mockRejectedValue(new Error('Injected'));
    await press('Remove photo 1');
    await press('Take photo');
    await press('Save');
  });

  it('saves the photos', async () => {
    expect(await listSavedPhotos()).toEqual(['photo-1', expect.any(String)]);
  });

  it('deletes the unreferenced file at the next launch', async () => {
    spy.mockRestore();
    await restartApp(device);
    expect(Object.keys(device.photoFiles)).toHaveLength(2);
  });
});

it('keeps the new photo of a draft across a termination', async () => {
  await press('Take photo');
  await restartApp(device, EDITOR);
  await press('Save');
  expect(await listSavedPhotos()).toEqual(['photo-0', 'photo-1', expect.any(String)]);
});

it('keeps the draft when Android destroys the app while the camera is open', async () => {
  jest
    .spyOn(device.services.photoPicker, 'pickPhotos')
    .mockReturnValue(new Promise(() => undefined));
  await typeText('Name', 'Renamed');
  await press('Take photo');
  await restartApp(device, EDITOR);

  expect(getInput('Name')).toHaveDisplayValue('Renamed');
});

it('shows a placeholder for an unreadable file', async () => {
  const [image] = screen.getAllByTestId('stored-photo', { hidden: true });
  fireEvent(image, 'error', { nativeEvent: { error: 'Missing file' } });
  await advanceTime();
  expect(screen.getByLabelText('This photo cannot be shown')).toBeOnTheScreen();
});

describe('the viewer', () => {
  beforeEach(async () => {
    await restartApp(device, '/exercise?id=exercise');
    await press('Photo 2 of 2');
  });

  it('opens at the tapped photo', () => {
    expect(getControl('Next photo')).toBeDisabled();
  });

  it('steps to another photo', async () => {
    await press('Previous photo');
    expect(getControl('Photo 1 of 2', 'header')).toBeOnTheScreen();
  });
});

it("clears the limit's message when a photo is removed", async () => {
  device.outcomes.photoPicker = 'pickEleven';
  await press('Choose photo');
  expect(getControl(/holds up to 10 photos/, 'alert')).toBeOnTheScreen();

  await press('Remove photo 1');
  expect(screen.queryByText(/holds up to/)).toBeNull();
});
