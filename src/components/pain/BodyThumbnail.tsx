import { memo, type ReactNode, useId } from 'react';
import Svg, { ClipPath, Path } from 'react-native-svg';

import { useColors } from '@/context/ColorsProvider';
import type { BodyArea } from '@/lib/pain/bodyRegions';
import {
  buildThumbnailHighlightPath,
  THUMBNAIL_OUTLINE_PATH,
  THUMBNAIL_SIZE,
} from '@/lib/pain/bodyThumbnailPaths';

interface BodyThumbnailProps {
  areas: BodyArea[];
  height?: number;
}

/** Decorative. It has five native views however many `areas` there are, so it suits a list row. */
export const BodyThumbnail = memo(function BodyThumbnail({
  areas,
  height = 60,
}: BodyThumbnailProps): ReactNode {
  const colors = useColors();
  const clipId = useId();

  return (
    <Svg
      aria-hidden
      testID="body-thumbnail"
      pointerEvents="none"
      width={(height * THUMBNAIL_SIZE.width) / THUMBNAIL_SIZE.height}
      height={height}
      viewBox={`0 0 ${THUMBNAIL_SIZE.width} ${THUMBNAIL_SIZE.height}`}
    >
      <ClipPath id={clipId}>
        <Path d={THUMBNAIL_OUTLINE_PATH} />
      </ClipPath>
      <Path
        d={THUMBNAIL_OUTLINE_PATH}
        fill={colors.bodyFill}
        stroke={colors.bodyOutline}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d={buildThumbnailHighlightPath(areas)}
        fill={colors.primary}
        clipPath={`url(#${clipId})`}
      />
    </Svg>
  );
});
