import { expect, test } from '@playwright/test';

import { createDriver } from '../dev/automation/createDriver';
import { launchApp, navigateTo, PHONE_CONTEXT } from '../dev/automation/launchApp';
import { createVariant, emulatePhone } from './support/variants';

const FULLY_VISIBLE = { ratio: 0.99 };

test.use(PHONE_CONTEXT);

async function launchVariant(page, language, size, options) {
  await emulatePhone(page, createVariant(language, 'light', size));
  await launchApp(page, { language, ...options });
  return createDriver(page, language);
}

for (const language of ['en', 'ja']) {
  test(`each action of the discard dialog is visible at 357% in ${language}`, async ({ page }) => {
    const { findControl, press, t, typeText } = await launchVariant(page, language, 'text-357');
    await navigateTo(page, '/questions/edit');
    await typeText(t('questions.text'), 'Text');
    await press(t('common.close'));

    for (const key of ['discard', 'finishLater', 'keepEditing']) {
      await expect(findControl(t(`editor.${key}`))).toBeInViewport(FULLY_VISIBLE);
    }
  });

  test(`each tab shows its label at 200% on a small screen in ${language}`, async ({ page }) => {
    const { findControl, t } = await launchVariant(page, language, 'large-text');

    for (const key of ['today', 'exercises', 'report', 'settings']) {
      const label = t(`tabs.${key}`);
      await expect(findControl(label, 'tab').getByLabel(label)).toBeInViewport(FULLY_VISIBLE);
    }
  });

  test(`the Help Guide opens with both of its buttons at 200% in ${language}`, async ({ page }) => {
    const { findControl, t } = await launchVariant(page, language, 'large-text');
    await navigateTo(page, '/help');

    await expect(findControl(t('help.play'))).toBeInViewport(FULLY_VISIBLE);
    await expect(findControl(t('help.openPdf'))).toBeInViewport(FULLY_VISIBLE);
  });
}

test('a notice that fills the screen offers to scroll to its button', async ({ page }) => {
  const { findControl, press, t } = await launchVariant(page, 'ja', 'text-150', {
    isOnboarded: false,
  });
  for (const key of ['continue', 'understand', 'readOn']) {
    // Ends the guard against a double tap.
    await page.clock.fastForward(1000);
    await press(t(`onboarding.${key}`));
  }

  await expect(findControl(t('onboarding.start'))).toBeInViewport({ ratio: 1 });
  await expect(findControl(t('onboarding.readOn'))).toBeHidden();
});

test('Delete all data shows its input when it asks for the word at 200%', async ({ page }) => {
  const { press, t } = await launchVariant(page, 'ja', 'large-text');
  await navigateTo(page, '/settings');
  await page.getByRole('button', { name: t('deleteAll.title') }).click();
  await press(t('deleteAll.confirm'));
  await expect(page.getByRole('textbox')).toBeInViewport(FULLY_VISIBLE);
});

test('a failed Save shows the error of a field that is taller than the screen', async ({
  page,
}) => {
  const { press, t } = await launchVariant(page, 'ja', 'large-text');
  await navigateTo(page, '/pain');
  await press(t('common.save'));

  await expect(page.getByRole('alert')).toBeInViewport(FULLY_VISIBLE);
});

test("a long notice's button is below its last line", async ({ page }) => {
  const { findControl, press, t } = await launchVariant(page, 'ja', 'large-text', {
    isOnboarded: false,
  });
  await press(t('onboarding.continue'));
  const button = findControl(t('onboarding.understand'));
  await expect(button).not.toBeInViewport();

  await button.scrollIntoViewIfNeeded();
  await expect(page.getByLabel(t('notices.medical.third'))).toBeInViewport();
});
