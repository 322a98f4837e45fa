import { useTextWidth } from '@/context/TextScaleProvider';

/** The narrowest width, in points at 100% text size, that fits the side-by-side layouts. */
const MIN_ROW_LAYOUT_WIDTH = 290;
/** Below this, a row has no room for a word beside its text. */
const MIN_INLINE_ACTION_WIDTH = 230;

/** Returns true when the text is so large for the screen that rows must stack. */
export function useIsLargeText(): boolean {
  return useTextWidth() < MIN_ROW_LAYOUT_WIDTH;
}

export function useIsVeryLargeText(): boolean {
  return useTextWidth() < MIN_INLINE_ACTION_WIDTH;
}
