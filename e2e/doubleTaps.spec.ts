import { expect, test } from '@playwright/test';

import { createDriver } from '../dev/automation/createDriver';
import { launchApp, navigateTo, PHONE_CONTEXT } from '../dev/automation/launchApp';

const EXERCISE = '/exercise?id=exercise-0';

test.use({ ...PHONE_CONTEXT, hasTouch: true });

async function getCenter(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Taps `locator`, and taps again `delayMs` later by the app's clock, which is paused so that a slow
 * machine cannot stretch the delay. The second tap is at the same point or on `secondLocator`.
 */
async function tapTwice(page, locator, delayMs, secondLocator) {
  await page.clock.runFor(600);
  const point = await getCenter(locator);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await page.touchscreen.tap(point.x, point.y);
  await page.waitForTimeout(500);
  await page.clock.runFor(delayMs);
  const { x, y } = secondLocator ? await getCenter(secondLocator) : point;
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await page.waitForTimeout(700);
}

async function openWithSample(page, href) {
  await launchApp(page, { isPro: true, sample: { dayCount: 1 } });
  await navigateTo(page, href);
  return createDriver(page);
}

test('a double tap on a time shortcut leaves the score under it', async ({ page }) => {
  // At this height the sheet's shortcuts lie over the score scale.
  await page.setViewportSize({ width: 390, height: 620 });
  const { chooseScore, findControl } = await openWithSample(page, '/pain');
  const slider = findControl('Pain score', 'slider');
  await chooseScore(8);
  const scale = await slider.boundingBox();
  await page.getByText('Change').click();
  const { y } = await getCenter(findControl('15 min ago'));
  expect(Math.abs(y - scale.y - scale.height / 2)).toBeLessThan(scale.height / 2);
  await tapTwice(page, findControl('15 min ago'), 150);

  await expect(slider).toHaveAttribute('aria-valuetext', '8 out of 10');
});

test('a double tap on Save does not mark the exercise done', async ({ page }) => {
  const { findControl, press, typeText } = await openWithSample(page, EXERCISE);
  await press('Edit exercise');
  await typeText('Name', 'Renamed');
  await tapTwice(page, findControl('Save'), 350);

  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await expect(page.getByText('Marked done')).toHaveCount(0);
});

test('a double tap on "Delete record" leaves its confirmation open', async ({ page }) => {
  const { findControl, press } = await openWithSample(page, EXERCISE);
  await press('Today');
  await tapTwice(page, findControl('Delete record'), 150);

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double tap on a remove button removes one photo', async ({ page }) => {
  const { findControl } = await openWithSample(page, '/exercise/edit?id=exercise-0');
  await tapTwice(page, findControl('Remove photo 1'), 150);

  await expect(page.getByText('2 of 10')).toBeVisible();
});

test('a tap elsewhere works at once after a screen has opened', async ({ page }) => {
  const { findControl } = await openWithSample(page, '/');
  const slider = findControl('Pain score', 'slider');
  await tapTwice(page, findControl('Pain'), 150, slider);

  await expect(slider).toHaveAttribute('aria-valuetext', '5 out of 10');
});

test('two different examples are both added', async ({ page }) => {
  await launchApp(page, { isPro: true });
  await navigateTo(page, '/questions/templates');
  const examples = page.getByRole('button', { name: /\?(, On your list)?$/ });
  await tapTwice(page, examples.nth(0), 700, examples.nth(1));

  await expect(page.getByText('On your list')).toHaveCount(2);
});

test("a completion's toast covers no control of the checklist", async ({ page }) => {
  await openWithSample(page, '/');
  const rings = page.getByRole('button', { name: /^Mark done/ });
  await rings.first().tap();
  const toast = await page.getByTestId('toast').boundingBox();
  const top = (await rings.first().boundingBox()).y;
  const { y, height } = await rings.last().boundingBox();
  const overlap = Math.min(toast.y + toast.height, y + height) - Math.max(toast.y, top);

  expect(overlap).toBeLessThan(0);
});
