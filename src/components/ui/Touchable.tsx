import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { recordTouch } from '@/stores/touchGuardStore';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum size, and pressed and disabled states. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      accessibilityRole="button"
      {...pressableProps}
      onPress={(event) => {
        // A press by keyboard or screen reader has no position.
        const { pageX: x, pageY: y } = event.nativeEvent;
        if (x && y) recordTouch({ x, y });
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
