import { useWindowDimensions } from 'react-native';

/** The narrowest width, in points at 100% text size, that fits the side-by-side layouts. */
const MIN_ROW_LAYOUT_WIDTH = 290;

/** Returns true when the text is so large for the screen that rows must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
