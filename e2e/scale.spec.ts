import { expect, test } from '@playwright/test';

import { createDriver } from '../dev/automation/createDriver';
import { launchApp, navigateTo, PHONE_CONTEXT } from '../dev/automation/launchApp';

test.use(PHONE_CONTEXT);

test('the scale accepts a tap before its first layout event', async ({ page }) => {
  await launchApp(page);
  // react-native-web sends each `onLayout` from a ResizeObserver.
  await page.evaluate(() => void (ResizeObserver.prototype.observe = () => undefined));
  await navigateTo(page, '/pain');
  const { chooseScore, findControl } = createDriver(page);
  await chooseScore(7);

  await expect(findControl('Pain score', 'slider')).toHaveAttribute(
    'aria-valuetext',
    '7 out of 10',
  );
});
