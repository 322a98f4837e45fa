import { useWindowDimensions } from 'react-native';

import { GRID_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

/** The screen margin, the card's padding and its border, on both sides. */
const CARD_INSET = 2 * (spacing.lg + spacing.lg + 1);
const AXIS_WIDTH = 22;

interface ChartGeometry {
  /** The width of a card's content. */
  contentWidth: number;
  axisWidth: number;
  plotWidth: number;
  labelScale: number;
}

/** Derived from the window instead of measured, so that charts draw in the first render. */
export function useChartGeometry(): ChartGeometry {
  const { width, fontScale } = useWindowDimensions();
  const labelScale = Math.min(fontScale, GRID_MAX_FONT_SCALE);
  const contentWidth = width - CARD_INSET;
  const axisWidth = AXIS_WIDTH * labelScale;
  return { contentWidth, axisWidth, plotWidth: contentWidth - axisWidth, labelScale };
}
