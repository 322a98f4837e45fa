export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = {
  marker: 2,
  highlight: 6,
  segment: 9,
  input: 12,
  smallBadge: 12,
  selectedSegment: 13,
  badge: 14,
  button: 16,
  surface: 20,
  dialog: 28,
  roundButton: 30,
  pill: 999,
} as const;

export const MIN_TARGET_SIZE = 48;
/** The text scale limit of buttons and headers, which are pinned and must leave room for content. */
export const PINNED_MAX_FONT_SCALE = 2;
/** The text scale limit inside grids of fixed width: the strip, calendars and chart axes. */
export const GRID_MAX_FONT_SCALE = 2;
