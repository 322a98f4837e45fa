import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import { chooseScore, press, queryControl, typeText } from '../support/user';

const MESSAGE = /^Could not save/;

describe('a dismissed save failure', () => {
  let device;

  async function failSave() {
    await advanceTime(1000);
    device.file.failWriteAt(1);
    await press('Save pain 4');
  }

  beforeEach(async () => {
    device = await launchApp({ url: '/pain' });
    await chooseScore(4);
    await failSave();
    await press('Dismiss message');
  });

  it('leaves the screen', () => {
    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  it('is shown again when the next attempt fails', async () => {
    await failSave();
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });
});

it("dismisses the paywall's message that there is nothing to restore", async () => {
  await launchApp({ url: '/paywall' });
  await press('Restore purchase');
  await press('Dismiss message');

  expect(queryControl('Dismiss message')).toBeNull();
});

it('dismisses the message of a failed PDF', async () => {
  const device = await launchApp({ url: '/report' });
  device.outcomes.sharing = 'fail';
  await press('Create PDF');
  await press('Dismiss message');

  expect(queryControl('Retry')).toBeNull();
});

it('clears the request to type DELETE once the user types', async () => {
  await launchApp({ url: '/settings' });
  await press(/^Delete all data/);
  await press('Delete everything');
  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();

  await typeText('Type DELETE to confirm', 'DELETE');

  expect(screen.queryByText(/Nothing has been deleted/)).toBeNull();
});
