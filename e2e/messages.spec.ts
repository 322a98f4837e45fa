import { expect, test } from '@playwright/test';

import { createDriver } from '../dev/automation/createDriver';
import { launchApp, navigateTo, PHONE_CONTEXT, setOutcomes } from '../dev/automation/launchApp';
import { createVariant, emulatePhone } from './support/variants';

const VARIANTS = [
  createVariant('en', 'light', 'regular'),
  createVariant('ja', 'light', 'text-150'),
  createVariant('en', 'light', 'large-text'),
  createVariant('ja', 'light', 'text-357'),
];

test.use(PHONE_CONTEXT);

async function openScreen(page, variant, href, options) {
  await emulatePhone(page, variant);
  await launchApp(page, { language: variant.language, ...options });
  await navigateTo(page, href);
  return createDriver(page, variant.language);
}

/** Returns the vertical position of each control, after scrolling the first into view. */
async function listPositions(controls) {
  await controls[0].scrollIntoViewIfNeeded();
  const boxes = await Promise.all(controls.map((control) => control.boundingBox()));
  return boxes.map(({ y }) => Math.round(y));
}

for (const variant of VARIANTS) {
  test(`the time sheet stays still under its error in ${variant.name}`, async ({ page }) => {
    const { findControl, t } = await openScreen(page, variant, '/pain');
    await page.getByRole('button', { name: t('common.change') }).click();
    const hourPicker = findControl(t('time.hour'), 'combobox');
    const controls = [hourPicker, findControl(t('common.set'))];
    const expected = await listPositions(controls);
    await hourPicker.selectOption({ index: 23 });

    await expect(page.getByRole('alert')).toBeInViewport();
    expect(await listPositions(controls)).toEqual(expected);
  });

  test(`the date sheet stays still under its error in ${variant.name}`, async ({ page }) => {
    const { findControl, t } = await openScreen(page, variant, '/summary?date=2027-01-10', {
      sample: { dayCount: 3 },
    });
    await page.getByRole('button', { name: t('summary.changeDate') }).click();
    const controls = [findControl(t('time.previousDay')), findControl(t('common.set'))];
    const expected = await listPositions(controls);
    await controls[0].click();

    await expect(page.getByRole('alert')).toBeInViewport();
    expect(await listPositions(controls)).toEqual(expected);
  });

  test(`the option sheet stays still under its error in ${variant.name}`, async ({ page }) => {
    const { findControl, press, t, typeText } = await openScreen(page, variant, '/pain');
    await press(t('options.addToGroup', { group: t('pain.sensationsTitle') }));
    await typeText(t('options.label'), 'x'.repeat(41));
    const controls = [findControl(t('options.label'), 'textbox'), findControl(t('options.add'))];
    const expected = await listPositions(controls);
    await press(t('options.add'));

    await expect(page.getByRole('alert')).toBeInViewport();
    expect(await listPositions(controls)).toEqual(expected);
  });
}

for (const variant of VARIANTS) {
  for (const [store, messageKey] of [
    ['fail', 'pro.outcomes.unreachable'],
    ['pending', 'pro.outcomes.pending'],
  ]) {
    test(`the paywall stays still under ${messageKey} in ${variant.name}`, async ({ page }) => {
      const { findControl, t } = await openScreen(page, variant, '/paywall');
      const buyButton = findControl(t('pro.buyWithPrice', { price: '¥980' }));
      const controls = [buyButton, findControl(t('pro.restore'))];
      const expected = await listPositions(controls);
      await setOutcomes(page, { store });
      await buyButton.click();

      const message = page.getByText(t(messageKey)).or(page.getByLabel(t(messageKey)));
      await expect(message).toBeInViewport();
      expect(await listPositions(controls)).toEqual(expected);
    });
  }
}
