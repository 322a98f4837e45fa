import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMeasuredWidth } from '@/hooks/ui/useMeasuredWidth';

import { createTapGesture, IGNORE_ACTIVATION_PROPS, TAP_MAX_DISTANCE } from './createTapGesture';

interface IndexSelectorProps extends ViewProps {
  testID: string;
  label: string;
  /** The view is divided into this many equal columns. */
  count: number;
  index: number | null;
  /** What a screen reader says for `index`. */
  valueText: string;
  onChange: (index: number) => void;
}

/** Selects a column by tap, horizontal drag or screen reader. A vertical drag scrolls instead. */
export function IndexSelector({
  label,
  count,
  index,
  valueText,
  onChange,
  ...viewProps
}: IndexSelectorProps): ReactNode {
  const [width, onLayout] = useMeasuredWidth();

  function selectIndex(nextIndex: number): void {
    const clampedIndex = Math.min(count - 1, Math.max(0, nextIndex));
    if (clampedIndex !== index) onChange(clampedIndex);
  }

  function selectPosition(x: number): void {
    if (width !== null) selectIndex(Math.floor((x / width) * count));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-TAP_MAX_DISTANCE, TAP_MAX_DISTANCE])
    .failOffsetY([-TAP_MAX_DISTANCE, TAP_MAX_DISTANCE])
    .onUpdate(({ x }) => selectPosition(x));

  return (
    <GestureDetector
      gesture={Gesture.Race(drag, createTapGesture(viewProps.testID, selectPosition))}
      touchAction="pan-y"
    >
      <View
        {...viewProps}
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        {...IGNORE_ACTIVATION_PROPS}
        accessibilityActions={[
          ...IGNORE_ACTIVATION_PROPS.accessibilityActions,
          { name: 'increment' },
          { name: 'decrement' },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'increment') selectIndex((index ?? 0) + 1);
          if (actionName === 'decrement') selectIndex((index ?? 0) - 1);
        }}
        onLayout={onLayout}
      />
    </GestureDetector>
  );
}
