import {
  buildThumbnailHighlightPath,
  THUMBNAIL_OUTLINE_PATH,
  THUMBNAIL_SIZE,
} from './bodyThumbnailPaths';

const listXs = (path) => [...path.matchAll(/[ML]([^,]+),/g)].map(([, x]) => Number(x));

it('keeps both outlines within the thumbnail', () => {
  const xs = listXs(THUMBNAIL_OUTLINE_PATH);
  expect(Math.min(...xs)).toBeGreaterThan(0);
  expect(Math.max(...xs)).toBeLessThan(THUMBNAIL_SIZE.width);
});

it('highlights a front area on the left figure', () => {
  const xs = listXs(buildThumbnailHighlightPath(['front_face']));
  expect(Math.max(...xs)).toBeLessThan(THUMBNAIL_SIZE.width / 2);
});

it('highlights a back area on the right figure', () => {
  const xs = listXs(buildThumbnailHighlightPath(['back_neck']));
  expect(Math.min(...xs)).toBeGreaterThan(THUMBNAIL_SIZE.width / 2);
});

it('fills both figures for the whole body', () => {
  expect(buildThumbnailHighlightPath(['front_face', 'whole_body'])).toBe(THUMBNAIL_OUTLINE_PATH);
});
