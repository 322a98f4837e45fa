import { screen } from 'expo-router/testing-library';

import { launchApp, setAppState } from '../support/launchApp';
import { createExercise, createTemplate, PROVIDERS } from '../support/records';
import {
  choose30Days,
  getInput,
  listControlLabels,
  press,
  queryControl,
  typeText,
} from '../support/user';

const records = {
  providers: PROVIDERS,
  exercises: [createExercise({ photoCount: 3, staffId: 'staff', taughtByText: 'My therapist' })],
  templates: [createTemplate()],
};

async function setOwnership(device, isOwned) {
  device.services.billing.setOwnership(isOwned);
  await setAppState('active');
}

async function launchAndRefund(url) {
  const device = await launchApp({ url, isPro: true, records });
  await setOwnership(device, false);
  return device;
}

it('shows the first photo and says how many more are kept', async () => {
  await launchAndRefund('/exercise?id=exercise');
  expect(listControlLabels(/^Photo /)).toEqual(['Photo 1 of 1']);
  expect(screen.getByText('2 more photos are kept. Unlock Pro to see them.')).toBeOnTheScreen();
});

it('makes the photos and the staff link read-only', async () => {
  await launchAndRefund('/exercise/edit?id=exercise');
  expect(queryControl(/^(Remove|Move) photo|^Staff:/)).toBeNull();
  expect(getInput('Taught by')).toHaveDisplayValue('My therapist');
});

it.each([
  ['/providers', 'City hospital'],
  ['/questions/templates', 'Write it down?'],
])('hides %s until Pro is bought again', async (url, text) => {
  await launchAndRefund(url);
  expect(screen.queryByText(text)).toBeNull();

  await press('Buy Pro for ¥980');
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('brings back the photos and staff of an exercise edited meanwhile', async () => {
  const device = await launchAndRefund('/exercise?id=exercise');
  await press('Edit exercise');
  await typeText('Name', 'Renamed');
  await press('Save');
  await setOwnership(device, true);

  expect(listControlLabels(/^Photo /)).toHaveLength(3);
  expect(Object.keys(device.photoFiles)).toHaveLength(3);
  expect(device.file.listRows('exercises')).toMatchObject([{ name: 'Renamed', staff_id: 'staff' }]);
});

it('returns an open 30-day report to 14 days', async () => {
  const device = await launchApp({ url: '/report', isPro: true });
  await choose30Days();
  await setOwnership(device, false);
  expect(screen.getByText('Last 14 days')).toBeOnTheScreen();
});

it.each([
  ['/providers/edit', 'Name'],
  ['/questions/template', 'Your question'],
  ['/questions/edit', 'Your question'],
  ['/search', 'Search your diary'],
])('keeps the text being typed at %s', async (url, label) => {
  const device = await launchApp({ url, isPro: true, records });
  await typeText(label, 'Half a thought');
  const input = getInput(label);
  await setOwnership(device, false);
  expect(getInput(label)).toBe(input);
});

it('saves a provider that was being typed', async () => {
  const device = await launchApp({ url: '/providers/edit', isPro: true });
  await typeText('Name', 'Clinic');
  await setOwnership(device, false);
  await press('Save');
  expect(device.file.listRows('institutions')).toMatchObject([{ name: 'Clinic' }]);
});
