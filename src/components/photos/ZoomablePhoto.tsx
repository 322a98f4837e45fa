import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampPanOffset, MAX_ZOOM, toggleZoom } from './photoZoom';
import { StoredPhoto } from './StoredPhoto';

const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  path: string;
  label: string;
  zoom: SharedValue<number>;
  onSwipe: (step: 1 | -1) => void;
}

/** Pinch or double-tap to zoom. A drag pans a zoomed photo, and otherwise swipes to the next. */
export function ZoomablePhoto({ path, label, zoom, onSwipe }: ZoomablePhotoProps): ReactNode {
  const frame = useSharedValue({ width: 0, height: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  const swipeOffset = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => zoom.set(withTiming(toggleZoom(zoom.get()))));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      swipeOffset.set(zoom.get() === 1 ? translationX : 0);
      offset.set({
        x: clampPanOffset(offset.get().x + changeX, frame.get().width, zoom.get()),
        y: clampPanOffset(offset.get().y + changeY, frame.get().height, zoom.get()),
      });
    })
    .onEnd((_, isSuccess) => {
      const distance = swipeOffset.get();
      if (isSuccess && Math.abs(distance) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
      }
      swipeOffset.set(withTiming(0));
    });

  const transform = useAnimatedStyle(() => {
    const x = clampPanOffset(offset.get().x, frame.get().width, zoom.get());
    const y = clampPanOffset(offset.get().y, frame.get().height, zoom.get());
    return {
      transform: [{ translateX: x + swipeOffset.get() }, { translateY: y }, { scale: zoom.get() }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        accessibilityRole="image"
        aria-label={label}
        onLayout={({ nativeEvent: { layout } }) => frame.set(layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, transform]}>
          <StoredPhoto path={path} fit="contain" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });
