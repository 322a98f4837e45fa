import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

const TWO_ROW_FONT_SCALE = 1.35;

/** Returns true when eleven numerals do not fit in one row, and from 135% text on any screen. */
export function useHasTwoRowScale(): boolean {
  const { fontScale } = useWindowDimensions();
  return useIsLargeText() || fontScale >= TWO_ROW_FONT_SCALE;
}
