import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTouchGuardStore } from '@/stores/touchGuardStore';

const RADIUS = 48;

/** An invisible view over the guarded touch, so that no kind of control receives a second one. */
export function TouchShield(): ReactNode {
  const point = useTouchGuardStore((state) => state.guardedPoint);
  if (!point) return null;

  return (
    // On Android, gesture-handler looks through a view that has neither a background nor a gesture.
    <GestureDetector gesture={Gesture.Tap().runOnJS(true)}>
      <View
        aria-hidden
        testID="touch-shield"
        collapsable={false}
        style={[styles.shield, { left: point.x - RADIUS, top: point.y - RADIUS }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS },
});
