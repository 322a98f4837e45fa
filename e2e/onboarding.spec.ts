import { expect, test } from '@playwright/test';

import { createDriver } from '../dev/automation/createDriver';
import { launchApp, PHONE_CONTEXT } from '../dev/automation/launchApp';
import { createVariant, emulatePhone } from './support/variants';

test.use(PHONE_CONTEXT);

test('a notice that fills the screen offers to scroll to its button', async ({ page }) => {
  const { findControl, press, t } = createDriver(page, 'ja');
  await emulatePhone(page, createVariant('ja', 'light', 'text-150'));
  await launchApp(page, { language: 'ja', isOnboarded: false });
  for (const key of ['continue', 'understand', 'readOn']) {
    // Ends the guard against a double tap.
    await page.clock.fastForward(1000);
    await press(t(`onboarding.${key}`));
  }

  await expect(findControl(t('onboarding.start'))).toBeInViewport({ ratio: 1 });
  await expect(findControl(t('onboarding.readOn'))).toBeHidden();
});
