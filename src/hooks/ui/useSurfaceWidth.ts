import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme/metrics';

/** The screen margin, the card's padding and its border, on both sides. */
const SURFACE_INSET = 2 * (spacing.lg + spacing.lg + 1);

/**
 * Returns the width inside a full-width `Surface`. It is derived from the window instead of
 * measured, so that charts draw and sliders respond from the first frame.
 */
export function useSurfaceWidth(): number {
  return useWindowDimensions().width - SURFACE_INSET;
}
