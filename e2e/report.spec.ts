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
