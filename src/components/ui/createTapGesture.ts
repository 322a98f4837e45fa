import type { ViewProps } from 'react-native';
import { Gesture, type TapGesture } from 'react-native-gesture-handler';

/** A longer movement is a scroll or a drag. Both limits are generous, for unsteady hands. */
export const TAP_MAX_DISTANCE = 12;
const TAP_MAX_DURATION_MS = 3000;

/** Without these, a screen reader's double tap reaches the gesture as a tap on the view's centre. */
export const IGNORE_ACTIVATION_PROPS = {
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityTap: () => undefined,
} satisfies ViewProps;

/** Calls `onTap` on the JavaScript thread with the position within the view. */
export function createTapGesture(
  testId: string,
  onTap: (x: number, y: number) => void,
): TapGesture {
  return Gesture.Tap()
    .withTestId(testId)
    .runOnJS(true)
    .maxDistance(TAP_MAX_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) onTap(x, y);
    });
}
