import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BODY_VIEW_BOX } from '@/lib/pain/bodyRegions';

import { advanceTime } from './launchApp';

/** A press without a position, as a screen reader sends. `touch.ts` has those with one. */
const PRESS_EVENT = { nativeEvent: {} };

export function getControl(name, role = 'button') {
  return screen.getByRole(role, { name });
}

export function queryControl(name, role = 'button') {
  return screen.queryByRole(role, { name });
}

export async function press(name, role = 'button') {
  fireEvent.press(getControl(name, role), PRESS_EVENT);
  await advanceTime();
}

/** Both presses arrive before the app has reacted to the first. */
export async function pressTwice(name, role = 'button') {
  const control = getControl(name, role);
  act(() => {
    fireEvent.press(control, PRESS_EVENT);
    fireEvent.press(control, PRESS_EVENT);
  });
  await advanceTime();
}

/** On iOS a tab is a button that has a selected state. */
export function getTab(name) {
  return screen
    .getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name })
    .find(({ props }) => props.accessibilityState.selected !== undefined);
}

export async function openTab(name) {
  fireEvent.press(getTab(name), PRESS_EVENT);
  await advanceTime();
}

export function getInput(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export async function typeText(label, text) {
  fireEvent.changeText(getInput(label), text);
  await advanceTime(150);
}

async function tapAt(testId, x, y) {
  act(() => fireGestureHandler(getByGestureTestId(testId), [{ x, y }]));
  await advanceTime();
}

/** Taps the middle of column `index` of an `IndexSelector` that has `count` columns. */
export async function tapColumn(testId, index, count) {
  const { width } = View.prototype.getBoundingClientRect();
  await tapAt(testId, (width * (index + 0.5)) / count, 20);
}

/** Taps once on the scale of `field`: `intensity`, `fatigue` or `anxiety`. */
export async function chooseScore(score, field = 'intensity') {
  const largeButton = screen.queryByTestId(`${field}-scale-${score}`, { hidden: true });
  if (!largeButton) return tapColumn(`${field}-scale`, score, 11);
  fireEvent.press(largeButton, PRESS_EVENT);
  await advanceTime();
}

/** `x` and `y` are in the coordinates of the body map's view box. */
export function tapBody(x, y) {
  return tapAt('body-map', x - BODY_VIEW_BOX.x, y - BODY_VIEW_BOX.y);
}

async function pickOption(label, index) {
  const eventName = Platform.OS === 'ios' ? 'change' : 'select';
  const nativeEvent = { newValue: index, newIndex: index, position: index };
  fireEvent(screen.getByLabelText(label), eventName, { nativeEvent });
  await advanceTime();
}

/** Completes the open time dialog. */
export async function chooseTime(hour, minute) {
  await pickOption('Hour', hour);
  await pickOption('Minute', minute);
  await press('Set');
}

/** Starts from Today. `time` is an optional `[hour, minute]`. */
export async function logPain(score, time) {
  await press('Pain: add an entry');
  await chooseScore(score);
  if (time) {
    await press(/, Change$/);
    await chooseTime(...time);
  }
  await press(`Save pain ${score}`);
}

/** Starts from Settings or the failure screen. */
export async function deleteAll(confirmation) {
  await press(/^Delete all data/);
  await typeText('Type DELETE to confirm', confirmation);
  await press('Delete everything');
}

/** Starts from the Report with its 14-day range. */
export async function choose30Days() {
  await press(/^Last 14 days/);
  await press(/^Last 30 days/, 'radio');
}

/** Starts from the summary editor. */
export async function moveSummaryToPreviousDay() {
  await press(/Change the day$/);
  await press('Previous day');
  await press('Set');
}

/** On an earlier day, a new record asks for its time first. */
export async function chooseMiddayIfAsked() {
  if (queryControl(/^Midday/)) await press(/^Midday/);
}

export function listControlLabels(name, role = 'button') {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

export function getSliderValue(name) {
  return getControl(name, 'adjustable').props['aria-valuetext'];
}
