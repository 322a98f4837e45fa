import {
  BODY_OUTLINE,
  BODY_VIEW_BOX,
  BODY_VIEWS,
  type BodyArea,
  type BodyView,
  listSelectedRegions,
  type Point,
  WHOLE_BODY,
} from './bodyRegions';

/** The thumbnail has the front figure at the left and the back figure at the right. */
export const THUMBNAIL_SIZE = { width: 456, height: BODY_VIEW_BOX.height };
const CENTER_X: Record<BodyView, number> = { front: 112, back: 344 };

function buildPolygonPath(view: BodyView, polygon: Point[]): string {
  return `M${polygon.map(([x, y]) => `${Math.round(x) + CENTER_X[view]},${Math.round(y)}`).join('L')}Z`;
}

export const THUMBNAIL_OUTLINE_PATH = BODY_VIEWS.map((view) =>
  buildPolygonPath(view, BODY_OUTLINE),
).join('');

/** Returns one path that covers `areas` on both figures, to be clipped by the outline. */
export function buildThumbnailHighlightPath(areas: readonly BodyArea[]): string {
  if (areas.includes(WHOLE_BODY)) return THUMBNAIL_OUTLINE_PATH;
  return BODY_VIEWS.flatMap((view) =>
    listSelectedRegions(view, areas).map(({ polygon }) => buildPolygonPath(view, polygon)),
  ).join('');
}
