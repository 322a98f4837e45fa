import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { View, ViewProps } from 'react-native';

type MeasureProps = Pick<ViewProps, 'onLayout'> & { ref: RefObject<View | null> };

/** Returns the width of the view that is given `measureProps`, or null until it has one. */
export function useMeasuredWidth(): [width: number | null, measureProps: MeasureProps] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState<number | null>(null);

  function updateWidth(): void {
    const nextWidth = ref.current?.getBoundingClientRect().width;
    // A hidden screen can report a width of 0.
    if (nextWidth) setWidth(nextWidth);
  }

  // `onLayout` alone would leave the first frame empty.
  useLayoutEffect(updateWidth, []);
  return [width, { ref, onLayout: updateWidth }];
}
