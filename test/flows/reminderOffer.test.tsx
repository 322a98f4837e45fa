import { screen } from 'expo-router/testing-library';

import { launchApp, restartApp } from '../support/launchApp';
import { createSummary } from '../support/records';
import { getControl, logPain, press, queryControl } from '../support/user';

const summaries = ['2027-01-02', '2027-01-05'].map((date) => createSummary({ date }));
const threeDays = { summaries: [...summaries, createSummary()] };

it('appears with the third day that has a record', async () => {
  await launchApp({ records: { summaries } });
  expect(queryControl('Choose reminders')).toBeNull();
  await logPain(4);

  expect(getControl('Choose reminders')).toBeOnTheScreen();
});

it('opens Reminders', async () => {
  await launchApp({ records: threeDays });
  await press('Choose reminders');

  expect(screen).toHavePathname('/reminders');
});

it.each(['Choose reminders', 'Dismiss message'])('does not return after "%s"', async (label) => {
  const device = await launchApp({ records: threeDays });
  await press(label);
  await restartApp(device);

  expect(queryControl('Choose reminders')).toBeNull();
});

it('is not shown to a user who has turned a reminder on', async () => {
  await launchApp({ url: '/reminders', records: threeDays });
  await press(/^Pain/, 'switch');
  await press('Back');

  expect(queryControl('Choose reminders')).toBeNull();
});
