import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { ToastHost } from './ToastHost';

interface ScreenBodyProps extends PropsWithChildren {
  floatingButton: ReactNode;
  bottomInset: number;
}

/** A screen's content under its floating button and its toast. */
export function ScreenBody({ floatingButton, bottomInset, children }: ScreenBodyProps): ReactNode {
  const { height } = useWindowDimensions();
  const [isLastTouchLow, setIsLastTouchLow] = useState(false);

  // The next tap is usually near the last one, so a toast opens in the other half of the screen.
  function observeTouch({ nativeEvent }: GestureResponderEvent): boolean {
    setIsLastTouchLow(nativeEvent.pageY > height / 2);
    return false;
  }

  return (
    <View style={styles.fill}>
      <View onStartShouldSetResponderCapture={observeTouch} style={styles.fill}>
        {children}
      </View>
      <View style={[styles.overlay, { bottom: bottomInset }]}>
        <ToastHost edge={isLastTouchLow ? 'top' : 'bottom'} />
        {floatingButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    paddingTop: spacing.xs,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
