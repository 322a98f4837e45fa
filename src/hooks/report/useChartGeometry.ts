import { useWindowDimensions } from 'react-native';

import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

const AXIS_WIDTH = 22;

export function useChartGeometry(): { axisWidth: number; labelScale: number } {
  const labelScale = Math.min(useWindowDimensions().fontScale, GRID_MAX_FONT_SCALE);
  return { axisWidth: AXIS_WIDTH * labelScale, labelScale };
}
