import { expect, test } from '@playwright/test';

import { createDriver } from '../dev/automation/createDriver';
import { launchApp, PHONE_CONTEXT } from '../dev/automation/launchApp';

test.use(PHONE_CONTEXT);

test('a new day starts at the top of Today', async ({ page }) => {
  const { findControl } = createDriver(page);
  await page.setViewportSize({ width: 390, height: 400 });
  await launchApp(page);
  await findControl('Medicines').waitFor();
  await findControl('Questions').scrollIntoViewIfNeeded();
  await expect(findControl('Previous day')).not.toBeInViewport();

  await page.clock.fastForward('10:00:00');

  await expect(findControl('Today, Monday, January 11')).toBeInViewport({ ratio: 1 });
});
