import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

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
  // Not a ref, which React Compiler refuses in the callbacks that a render gives to a gesture.
  const [view, setView] = useState<View | null>(null);

  function selectIndex(nextIndex: number): void {
    const clampedIndex = Math.min(count - 1, Math.max(0, nextIndex));
    if (clampedIndex !== index) onChange(clampedIndex);
  }

  function selectPosition(x: number): void {
    // Read at the touch, which can arrive before the first layout event has been rendered.
    if (view) selectIndex(Math.floor((x / view.getBoundingClientRect().width) * count));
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
        ref={setView}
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
      />
    </GestureDetector>
  );
}
