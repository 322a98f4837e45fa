import { createI18n } from '@/i18n/createI18n';

import { t } from '../../../test/support/records';
import { describeBodyAreas, getBodyAreaLabel } from './bodyAreaLabels';
import { BODY_AREAS, BODY_REGIONS, findRegionAt } from './bodyRegions';

it('has 27 front and 26 back regions', () => {
  expect([BODY_REGIONS.front.length, BODY_REGIONS.back.length]).toEqual([27, 26]);
});

it.each(['front', 'back'])('can reach every %s region by touch', (view) => {
  const reachedCodes = new Set();
  for (let x = -118; x < 120; x += 4) {
    for (let y = 2; y < 436; y += 4) reachedCodes.add(findRegionAt(view, [x, y]));
  }
  expect(reachedCodes).toEqual(new Set([undefined, ...BODY_REGIONS[view].map(({ code }) => code)]));
});

it.each([
  ['a knee', [110, 305]],
  ['a foot', [-90, 420]],
  ['a shoulder', [110, 75]],
  ['the head', [58, 10]],
])('finds no region far beside %s', (_, point) => {
  expect(findRegionAt('front', point)).toBeUndefined();
});

it('finds the knee for a tap that just misses it', () => {
  expect(findRegionAt('front', [55, 305])).toBe('front_knee_left');
});

it('finds a region in the middle of the trunk, far from the outline', () => {
  expect(findRegionAt('front', [2, 170])).toBe('front_abdomen_left');
});

it.each(['en', 'ja'])('gives each area its own label in %s', (language) => {
  const labels = BODY_AREAS.map((area) => getBodyAreaLabel(createI18n(language).t, area));
  expect(new Set(labels).size).toBe(54);
});

it('describes both sides of a part with one label', () => {
  const areas = ['back_lower_back_left', 'front_knee_right', 'back_lower_back_right'];
  expect(describeBodyAreas(t, areas)).toBe('Lower back, right knee');
});
