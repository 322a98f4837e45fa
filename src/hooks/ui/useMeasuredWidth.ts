import { useState } from 'react';
import type { ViewProps } from 'react-native';

/** Returns the width of the view that is given `onLayout`, which is null before its first layout. */
export function useMeasuredWidth(): [width: number | null, onLayout: ViewProps['onLayout']] {
  const [width, setWidth] = useState<number | null>(null);
  // A hidden screen can report a width of 0.
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)];
}
