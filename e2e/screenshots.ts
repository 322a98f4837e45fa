import { test } from '@playwright/test';

import { PHONE_CONTEXT } from '../dev/automation/launchApp';
import { openScene } from './scenes';
import { listSceneVariants } from './support/listSceneVariants';
import { ALL_VARIANTS } from './support/variants';

const MAX_HEIGHT = 9000;

test.use(PHONE_CONTEXT);

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

for (const { variant, name, scene } of listSceneVariants(ALL_VARIANTS)) {
  test(`${variant.name} ${name}`, async ({ page }) => {
    const path = `dist/screenshots/${variant.name}/${name}`;
    await openScene(page, scene, variant);
    await page.screenshot({ path: `${path}.png` });

    // A screen that scrolls gets a second, taller image with all of its content.
    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    if (hiddenHeight > 0) {
      const { width, height } = variant.viewport;
      await page.setViewportSize({ width, height: Math.min(MAX_HEIGHT, height + hiddenHeight) });
      await page.waitForTimeout(200);
      await page.screenshot({ path: `${path}.full.png` });
    }
  });
}
