export const MAX_ZOOM = 4;
const TOGGLED_ZOOM = 2.5;

export function toggleZoom(zoom: number): number {
  'worklet';
  return zoom > 1 ? 1 : TOGGLED_ZOOM;
}

/** Limits `offset` so that a view of `size` scaled by `zoom` still covers its frame. */
export function clampPanOffset(offset: number, size: number, zoom: number): number {
  'worklet';
  const limit = (size * (zoom - 1)) / 2;
  return Math.min(limit, Math.max(-limit, offset));
}
