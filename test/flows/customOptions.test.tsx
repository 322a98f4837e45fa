import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import { createCustomOption, createEntry } from '../support/records';
import { chooseScore, getControl, press, queryControl, typeText } from '../support/user';

function launchAt(url, optionFields) {
  const records = {
    customOptions: [createCustomOption(optionFields)],
    entries: [createEntry({ id: 'entry', factors: ['custom_option'] })],
  };
  return launchApp({ url, isPro: true, records });
}

it('saves a custom option, and shows it on Today', async () => {
  await launchAt('/pain');
  await chooseScore(7);
  await press('Brain fog', 'checkbox');
  await press('Save pain 7');
  expect(getControl(/^Pain 7 out of 10.*Brain fog/)).toBeOnTheScreen();
});

it('does not offer a removed option for a new entry', async () => {
  await launchAt('/pain', { removed: true });
  expect(getControl('Cold', 'checkbox')).toBeOnTheScreen();
  expect(queryControl('Brain fog', 'checkbox')).toBeNull();
});

it('keeps a removed option in view after it is deselected in a past entry', async () => {
  await launchAt('/pain?id=entry', { removed: true });
  await press('Brain fog', 'checkbox');
  expect(getControl('Brain fog', 'checkbox')).not.toBeChecked();
});

it('counts a custom option in the Report', async () => {
  await launchAt('/report');
  expect(screen.getByText('Brain fog')).toBeOnTheScreen();
});

it('compares days by a removed option that an entry has', async () => {
  await launchAt('/report', { removed: true });
  await press('Compare', 'radio');
  await press(/^Walking, Compare days by/);
  await press('Brain fog', 'radio');
  expect(screen.getByLabelText(/with Brain fog, .*1 entry, 1 day$/)).toBeOnTheScreen();
});

it('finds an entry by a custom option', async () => {
  await launchAt('/search');
  await typeText('Search your diary', 'fog');
  expect(getControl('Pain 5 out of 10, Today, 8:00, Brain fog')).toBeOnTheScreen();
});
