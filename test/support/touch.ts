import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { advanceTime } from './launchApp';
import { getControl } from './user';

/** Nothing is laid out under Jest, so this is the only hit test. Chromium runs the real ones. */
export function isShielded({ x, y }) {
  const shield = screen.queryByTestId('touch-shield', { hidden: true });
  if (!shield) return false;
  const { left, top, width, height } = StyleSheet.flatten(shield.props.style);
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

/** Presses the control as if it were at `point`, unless the shield lies over that point. */
export async function pressAt(point, name, role = 'button') {
  const nativeEvent = { pageX: point.x, pageY: point.y };
  if (!isShielded(point)) fireEvent.press(getControl(name, role), { nativeEvent });
  await advanceTime();
}
