import bodyMap from '@content/bodyMap.json';

import {
  BODY_REGIONS,
  BODY_VIEW_BOX,
  type BodyArea,
  type BodyRegion,
  type BodyView,
} from './bodyRegions';

export interface BodyFigure {
  /** Unique within the document that the figure is placed in. */
  id: string;
  view: BodyView;
  /** The colour of each highlighted area. */
  highlights: ReadonlyMap<BodyArea, string>;
  /** Keeps a pale highlight visible, also in greyscale. */
  highlightOutline?: string;
  colors: { bodyFill: string; bodyOutline: string; surface: string };
}

function toPathData({ polygon }: BodyRegion): string {
  return `M${polygon.join('L')}Z`;
}

/** The one drawing of the body, used by the editor, the Report screen and the PDF. */
export function buildBodyFigureSvg(figure: BodyFigure): string {
  const { id, view, highlights, highlightOutline, colors } = figure;
  const { x, y, width, height } = BODY_VIEW_BOX;
  const regions = BODY_REGIONS[view];
  const highlightedRegions = regions.filter(({ code }) => highlights.has(code));
  const contour = bodyMap.outlinePath + (view === 'front' ? bodyMap.frontFacePath : '');

  return [
    `<svg viewBox="${x} ${y} ${width} ${height}">`,
    `<defs><clipPath id="${id}"><path d="${bodyMap.outlinePath}"/></clipPath></defs>`,
    `<path d="${bodyMap.outlinePath}" fill="${colors.bodyFill}"/>`,
    `<g clip-path="url(#${id})">`,
    ...highlightedRegions.map(
      (region) =>
        `<path id="${id}-${region.code}" d="${toPathData(region)}" fill="${highlights.get(region.code)}"/>`,
    ),
    `<path d="${regions.map(toPathData).join('')}" fill="none" stroke="${colors.surface}" stroke-width="1.4"/>`,
    highlightOutline && highlightedRegions.length > 0
      ? `<path d="${highlightedRegions.map(toPathData).join('')}" fill="none" stroke="${highlightOutline}" stroke-width="1.4"/>`
      : '',
    '</g>',
    `<path d="${contour}" fill="none" stroke="${colors.bodyOutline}" stroke-width="1.3" stroke-linecap="round"/>`,
    '</svg>',
  ].join('');
}
