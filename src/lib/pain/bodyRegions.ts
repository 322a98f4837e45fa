import bodyMap from '@content/bodyMap.json';

export type BodyView = 'front' | 'back';
export type BodySide = 'left' | 'right';

type SharedPart = keyof typeof bodyMap.pairedInBothViews;
export type MidlinePart =
  `front_${keyof typeof bodyMap.front.midline}` | `back_${keyof typeof bodyMap.back.midline}`;
export type PairedPart =
  | `front_${keyof typeof bodyMap.front.paired | SharedPart}`
  | `back_${keyof typeof bodyMap.back.paired | SharedPart}`;

// These codes are stored in users' databases and never change.
export type RegionCode = MidlinePart | `${PairedPart}_${BodySide}`;
export const WHOLE_BODY = 'whole_body';
export type BodyArea = RegionCode | typeof WHOLE_BODY;

export type Point = [x: number, y: number];

export interface BodyRegion {
  code: RegionCode;
  /** Extends past the outline, which enlarges the touch target. Clip it when drawing. */
  polygon: Point[];
}

export const BODY_VIEWS: readonly BodyView[] = ['front', 'back'];
export const BODY_VIEW_BOX = { x: -120, y: 0, width: 240, height: 436 };

/** The person's own side at the left and the right edge of each figure. */
export const SIDES_BY_VIEW: Record<BodyView, [leftEdge: BodySide, rightEdge: BodySide]> = {
  front: ['right', 'left'],
  back: ['left', 'right'],
};

/** From head to foot: the order of the checkbox list. */
const PAIRED_PART_ORDER = [
  ...['shoulder', 'chest', 'upper_back', 'abdomen', 'lower_back'],
  ...['upper_arm', 'elbow', 'forearm', 'hand'],
  ...['hip', 'buttock', 'thigh', 'knee', 'lower_leg', 'foot'],
];

function parsePolygon(points: string): Point[] {
  return points.split(' ').map((point) => point.split(',').map(Number) as Point);
}

function buildRegions(view: BodyView): BodyRegion[] {
  const midlineRegions = Object.entries(bodyMap[view].midline).map(([part, points]) => ({
    code: `${view}_${part}` as RegionCode,
    polygon: parsePolygon(points),
  }));

  const [leftEdgeSide, rightEdgeSide] = SIDES_BY_VIEW[view];
  const pairedRegions = Object.entries({ ...bodyMap.pairedInBothViews, ...bodyMap[view].paired })
    .sort(([a], [b]) => PAIRED_PART_ORDER.indexOf(a) - PAIRED_PART_ORDER.indexOf(b))
    .flatMap(([part, points]) => {
      const polygon = parsePolygon(points);
      const mirroredPolygon = polygon.map(([x, y]): Point => [-x, y]);
      return [
        { code: `${view}_${part}_${leftEdgeSide}` as RegionCode, polygon: mirroredPolygon },
        { code: `${view}_${part}_${rightEdgeSide}` as RegionCode, polygon },
      ];
    });

  return [...midlineRegions, ...pairedRegions];
}

export const BODY_REGIONS: Record<BodyView, BodyRegion[]> = {
  front: buildRegions('front'),
  back: buildRegions('back'),
};

export const BODY_AREAS: readonly BodyArea[] = [
  ...BODY_VIEWS.flatMap((view) => BODY_REGIONS[view].map((region) => region.code)),
  WHOLE_BODY,
];

/** The end point of each segment of the outline, which is exact enough for hit tests and icons. */
export const BODY_OUTLINE: Point[] = bodyMap.outlinePath
  .split(/[A-Z]/)
  .filter(Boolean)
  .map((segment) => segment.trim().split(' ').slice(-2).map(Number) as Point);

/** How far outside the outline a tap still selects a region. */
const TOUCH_MARGIN = 24;

/** Returns the regions of `view` that are among `areas`. */
export function listSelectedRegions(view: BodyView, areas: readonly BodyArea[]): BodyRegion[] {
  return BODY_REGIONS[view].filter(({ code }) => areas.includes(code));
}

/** Ray casting: a point is inside when a horizontal ray from it crosses an odd number of edges. */
function containsPoint(polygon: Point[], [x, y]: Point): boolean {
  const crossedEdges = polygon.filter(([x1, y1], index) => {
    const [x2, y2] = polygon.at(index - 1) as Point;
    return y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1);
  });
  return crossedEdges.length % 2 === 1;
}

function isNearFigure([x, y]: Point): boolean {
  return (
    containsPoint(BODY_OUTLINE, [x, y]) ||
    BODY_OUTLINE.some(
      ([outlineX, outlineY]) => (outlineX - x) ** 2 + (outlineY - y) ** 2 <= TOUCH_MARGIN ** 2,
    )
  );
}

/** `point` is in the coordinates of `BODY_VIEW_BOX`. */
export function findRegionAt(view: BodyView, point: Point): RegionCode | undefined {
  if (!isNearFigure(point)) return undefined;
  return BODY_REGIONS[view].find((region) => containsPoint(region.polygon, point))?.code;
}
