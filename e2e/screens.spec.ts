import { expect, test } from '@playwright/test';

import { PHONE_CONTEXT } from '../dev/automation/launchApp';
import { PREVIEW_URL } from '../dev/automation/preview';
import { openScene } from './scenes';
import {
  findAxeViolations,
  findClippedTexts,
  findSmallTargets,
  findStatelessControls,
} from './support/layoutChecks';
import { listSceneVariants } from './support/listSceneVariants';
import { ALL_VARIANTS, createVariant } from './support/variants';

// Between them, the default variants cover each language, theme and size.
const VARIANTS = process.env.ALL_VARIANTS
  ? ALL_VARIANTS
  : [createVariant('en', 'light', 'regular'), createVariant('ja', 'dark', 'large-text')];

function isOwnOrigin(url) {
  return url.startsWith('data:') || new URL(url).origin === PREVIEW_URL;
}

test.use(PHONE_CONTEXT);

for (const { variant, name, scene } of listSceneVariants(VARIANTS)) {
  test(`${variant.name} ${name} passes the screen audit`, async ({ context, page }) => {
    const urls = [];
    const pageErrors = [];
    context.on('request', (request) => urls.push(request.url()));
    page.on('pageerror', (error) => pageErrors.push(error.message));

    await openScene(page, scene, variant);
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

    expect({
      outsideRequests: urls.filter((url) => !isOwnOrigin(url)),
      pageErrors,
      smallTargets: await page.evaluate(findSmallTargets),
      clippedTexts: await page.evaluate(findClippedTexts),
      statelessControls: await page.evaluate(findStatelessControls),
      axeViolations: await page.evaluate(findAxeViolations),
    }).toEqual({
      outsideRequests: [],
      pageErrors: [],
      smallTargets: [],
      clippedTexts: [],
      statelessControls: [],
      axeViolations: [],
    });
  });
}
