import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import { createTime } from '../support/records';
import { chooseTime, getControl, press, queryControl } from '../support/user';

const FUTURE_ERROR = /in the future/;

async function openTimeSheet() {
  await launchApp({ url: '/pain', now: createTime('17:40') });
  await press(/, Change$/);
}

it('clears the error of a future time once that minute has come', async () => {
  await openTimeSheet();
  await chooseTime(17, 41);
  expect(getControl(FUTURE_ERROR, 'alert')).toBeOnTheScreen();
  await advanceTime(60_000);

  expect(queryControl(FUTURE_ERROR, 'alert')).toBeNull();
});

it('accepts a future time once that minute has come', async () => {
  await openTimeSheet();
  await chooseTime(17, 41);
  await advanceTime(60_000);
  await press('Set');

  expect(getControl(/17:41, Change$/)).toBeOnTheScreen();
});

it('refuses a time that is in the future at the tap on Set', async () => {
  await openTimeSheet();
  fireEvent(screen.getByLabelText('Minute'), 'valueChange', 30, 30);
  jest.setSystemTime(new Date(createTime('17:00')));
  await press('Set');
  await advanceTime(1000);

  expect(getControl('Set')).toBeDisabled();
});
