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
  /** The opacity of `highlightColor` by area. An absent area is not highlighted. */
  opacities: ReadonlyMap<BodyArea, number>;
  highlightColor: string | ((area: BodyArea) => string);
  /** Keeps a pale highlight visible, also in greyscale. */
  highlightOutline?: string;
  colors: { bodyFill: string; bodyOutline: string; surface: string };
}

function toPathData({ polygon }: BodyRegion): string {
  return `M${polygon.join('L')}Z`;
}

/** The one drawing of the body, used by the editor, the Report screen and the PDF. */
export function buildBodyFigureSvg(figure: BodyFigure): string {
  const { id, view, opacities, highlightColor, highlightOutline, colors } = figure;
  const { x, y, width, height } = BODY_VIEW_BOX;
  const regions = BODY_REGIONS[view];
  const highlightedRegions = regions.filter((region) => opacities.has(region.code));
  const highlights = highlightedRegions.map((region) => {
    const fill = typeof highlightColor === 'string' ? highlightColor : highlightColor(region.code);
    return `<path id="${id}-${region.code}" d="${toPathData(region)}" fill="${fill}" fill-opacity="${opacities.get(region.code)}"/>`;
  });
  const highlightOutlines = highlightedRegions.flatMap((region) =>
    highlightOutline
      ? `<path d="${toPathData(region)}" fill="none" stroke="${highlightOutline}" stroke-width="1.4"/>`
      : [],
  );
  const contour = bodyMap.outlinePath + (view === 'front' ? bodyMap.frontFacePath : '');

  return [
    `<svg viewBox="${x} ${y} ${width} ${height}">`,
    `<defs><clipPath id="${id}"><path d="${bodyMap.outlinePath}"/></clipPath></defs>`,
    `<path d="${bodyMap.outlinePath}" fill="${colors.bodyFill}"/>`,
    `<g clip-path="url(#${id})">`,
    ...highlights,
    `<path d="${regions.map(toPathData).join('')}" fill="none" stroke="${colors.surface}" stroke-width="1.4"/>`,
    ...highlightOutlines,
    '</g>',
    `<path d="${contour}" fill="none" stroke="${colors.bodyOutline}" stroke-width="1.3" stroke-linecap="round"/>`,
    '</svg>',
  ].join('');
}
