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

it.each(['en', 'ja'])('gives each area its own label in %s', (language) => {
  const labels = BODY_AREAS.map((area) => getBodyAreaLabel(createI18n(language).t, area));
  expect(new Set(labels).size).toBe(54);
});

it('describes both sides of a part with one label', () => {
  const areas = ['back_lower_back_left', 'front_knee_right', 'back_lower_back_right'];
  expect(describeBodyAreas(t, areas)).toBe('Lower back, right knee');
});
