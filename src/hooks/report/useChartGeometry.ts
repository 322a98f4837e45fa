import { useWindowDimensions } from 'react-native';

import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

import { useSurfaceWidth } from '../ui/useSurfaceWidth';

const AXIS_WIDTH = 22;

interface ChartGeometry {
  axisWidth: number;
  plotWidth: number;
  labelScale: number;
}

export function useChartGeometry(): ChartGeometry {
  const labelScale = Math.min(useWindowDimensions().fontScale, GRID_MAX_FONT_SCALE);
  const axisWidth = AXIS_WIDTH * labelScale;
  return { axisWidth, plotWidth: useSurfaceWidth() - axisWidth, labelScale };
}
