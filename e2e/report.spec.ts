import { expect, test } from '@playwright/test';

import { createDriver } from '../dev/automation/createDriver';
import { PHONE_CONTEXT } from '../dev/automation/launchApp';
import { openScene } from './scenes';
import { REPORT_SCENES } from './scenes/reportScenes';
import { createVariant } from './support/variants';

test.use(PHONE_CONTEXT);

for (const size of ['regular', 'large-text']) {
  test(`By day keeps its date axis in view at the last series, at ${size} size`, async ({
    page,
  }) => {
    const { findControl } = createDriver(page);
    await openScene(page, REPORT_SCENES['report-by-day'], createVariant('en', 'light', size));
    await findControl('Pain patch', 'slider').scrollIntoViewIfNeeded();

    await expect(findControl('Selected day', 'slider')).toBeInViewport({ ratio: 1 });
  });
}

test('a By day series keeps its height when the selected value gets longer', async ({ page }) => {
  const { findControl } = createDriver(page);
  await openScene(page, REPORT_SCENES['report-by-day'], createVariant('en', 'light', 'text-150'));
  const series = findControl('Seated knee extension', 'slider');
  const { width, height } = await series.boundingBox();

  // The last day reads "1 time", and day 12 of the 14 has no record.
  await series.click({ position: { x: (11.5 / 14) * width, y: height - 10 } });
  await expect(series).toHaveAttribute('aria-valuetext', /Not recorded$/);
  expect((await series.boundingBox()).height).toBe(height);
});
