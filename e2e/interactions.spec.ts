import { expect, test } from '@playwright/test';

import { createDriver } from '../dev/automation/createDriver';
import { launchApp, navigateTo, PHONE_CONTEXT } from '../dev/automation/launchApp';
import { createVariant, emulatePhone } from './support/variants';

const FULLY_VISIBLE = { ratio: 0.99 };

test.use({ ...PHONE_CONTEXT, hasTouch: true });

/** Taps without scrolling, so it fails for a control that is off the screen. */
async function tapVisible(page, locator, horizontalRatio = 0.5) {
  await expect(locator).toBeInViewport(FULLY_VISIBLE);
  const { x, y, width, height } = await locator.boundingBox();
  await page.touchscreen.tap(x + width * horizontalRatio, y + height / 2);
}

async function dragFromCenter(page, locator, deltaX, deltaY) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    const point = {
      x: x + width / 2 + (deltaX * step) / 10,
      y: y + height / 2 + (deltaY * step) / 10,
    };
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('an entry is still there after a reload', async ({ page }) => {
  const { press, chooseScore, tapBody, findControl } = createDriver(page);
  await launchApp(page);
  await press('Pain');
  await chooseScore(7);
  await tapBody([-26, 305]);
  await press('Save pain 7');
  await findControl('Pain 7 out of 10').waitFor();
  await page.reload();

  await expect(findControl('Pain 7 out of 10')).toHaveAccessibleName(/, Right knee$/);
});

test.describe('logging without scrolling', () => {
  let findControl;

  test.beforeEach(async ({ page }) => {
    ({ findControl } = createDriver(page));
    await emulatePhone(page, createVariant('en', 'light', 'regular'));
    await launchApp(page, { sample: { dayCount: 30 } });
    await tapVisible(page, findControl('Pain'));
    await page.getByTestId('body-map').waitFor();
    await tapVisible(page, findControl('Pain score', 'slider'), 10.5 / 11);
  });

  test('a score takes three taps', async ({ page }) => {
    await tapVisible(page, findControl('Save pain 10'));
    await expect(findControl('Pain 10 out of 10')).toBeVisible();
  });

  for (const index of [0, 1, 2]) {
    test(`usual entry ${index + 1} takes four taps`, async ({ page }) => {
      const option = page.getByRole('checkbox', { name: 'Same as before' }).nth(index);
      const [, firstArea] = (await option.getAttribute('aria-label')).split(', ');
      await tapVisible(page, option);
      await tapVisible(page, findControl('Save pain 10'));
      await expect(findControl('Pain 10 out of 10')).toContainText(firstArea);
    });
  }
});

test('sleep, fatigue and anxiety take five taps without scrolling', async ({ page }) => {
  const { findControl } = createDriver(page);
  await emulatePhone(page, createVariant('en', 'light', 'regular'));
  await launchApp(page, { sample: { dayCount: 3 } });
  await page.clock.setSystemTime('2027-01-11T20:00:00+09:00');
  await page.reload();

  await tapVisible(page, findControl('Day summary'));
  await tapVisible(page, findControl('Last time'));
  await tapVisible(page, findControl('Fatigue', 'slider'), 4.5 / 11);
  await tapVisible(page, findControl('Anxiety', 'slider'), 2.5 / 11);
  await tapVisible(page, findControl('Save'));

  await expect(findControl('Day summary')).toHaveAccessibleName(
    /Sleep \d.*, Fatigue 4\/10, Anxiety 2\/10$/,
  );
});

test('a numbered button chooses its score with large text', async ({ page }) => {
  const { chooseScore, findControl } = createDriver(page);
  await emulatePhone(page, createVariant('en', 'light', 'large-text'));
  await launchApp(page);
  await navigateTo(page, '/pain');
  await chooseScore(6);

  await expect(findControl('Pain score', 'slider')).toHaveAttribute(
    'aria-valuetext',
    '6 out of 10',
  );
});

test.describe('the score slider', () => {
  let slider;

  test.beforeEach(async ({ page }) => {
    slider = createDriver(page).findControl('Pain score', 'slider');
    await launchApp(page);
    await navigateTo(page, '/pain');
    // The form cannot scroll until its deferred fields have mounted.
    await page.getByTestId('body-map').waitFor();
  });

  test('follows a horizontal drag', async ({ page }) => {
    await dragFromCenter(page, slider, 90, 0);
    await expect(slider).toHaveAttribute('aria-valuetext', '8 out of 10');
  });

  test('ignores a scroll that starts on it', async ({ page }) => {
    await dragFromCenter(page, slider, 4, -150);
    await expect(page.getByText('How strong is it?')).not.toBeInViewport();
    await expect(slider).toHaveAttribute('aria-valuetext', 'Not chosen');
  });
});

for (const [href, label] of [
  ['/pain', 'Note'],
  ['/summary?date=2027-01-10', 'What was difficult'],
]) {
  test(`the cursor and Save stay reachable after ten lines in ${label}`, async ({ page }) => {
    const { findControl } = createDriver(page);
    await page.setViewportSize({ width: 320, height: 568 });
    await launchApp(page);
    await navigateTo(page, href);
    const input = findControl(label, 'textbox');
    // The browser shows no keyboard, so the viewport shrinks by the height of one. On a phone,
    // react-native-keyboard-controller does the scrolling.
    await page.setViewportSize({ width: 320, height: 568 - 260 });
    await input.click();
    await page.keyboard.type(Array(10).fill('line').join('\n'));

    await expect(input).toBeInViewport(FULLY_VISIBLE);
    expect(
      await input.evaluate((box) => box.scrollHeight - box.scrollTop - box.clientHeight),
    ).toBeLessThan(16);
    await expect(findControl('Save')).toBeInViewport(FULLY_VISIBLE);
  });
}

test('a failed Save scrolls to the first error', async ({ page }) => {
  const { press, typeText } = createDriver(page);
  await launchApp(page);
  await navigateTo(page, '/summary?date=2027-01-10');
  await typeText('Fatigue', '11');
  await typeText('Falls', '51');
  await press('Save');

  await expect(page.getByText('Enter a whole number from 0 to 10.')).toBeInViewport();
});

test('"I understand" and Save are reachable in Japanese at 320 pt and 200%', async ({ page }) => {
  const { findControl, t } = createDriver(page, 'ja');
  await emulatePhone(page, createVariant('ja', 'light', 'large-text'));
  await launchApp(page, { language: 'ja', isOnboarded: false });
  for (const key of ['continue', 'understand', 'start']) {
    await findControl(t(`onboarding.${key}`)).tap();
    await page.clock.fastForward(1000);
  }
  await tapVisible(page, findControl(t('today.addPain')));

  await expect(findControl(t('common.save'))).toBeInViewport(FULLY_VISIBLE);
});

test('a dialog takes focus and hides the screen behind it', async ({ page }) => {
  const { press, findControl } = createDriver(page);
  await launchApp(page);
  await press('Settings', 'tab');
  await press('Theme');

  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await expect(findControl('Language')).toHaveCount(0);
});

test.describe('the photo viewer', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { isPro: true, sample: { dayCount: 1 } });
    await navigateTo(page, '/exercise/photos?id=exercise-0');
  });

  test('swipes to the next photo', async ({ page }) => {
    await dragFromCenter(page, page.getByRole('img', { name: 'Photo 1 of 3' }), -150, 0);
    await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
  });

  test('pans a zoomed photo instead of swiping', async ({ page }) => {
    const frame = page.getByRole('img', { name: 'Photo 1 of 3' });
    const measureImage = () => frame.locator('img').boundingBox();
    await frame.dblclick();
    await expect.poll(async () => Math.round((await measureImage()).width)).toBe(390 * 2.5);

    const { x } = await measureImage();
    await dragFromCenter(page, frame, -150, 0);
    await expect.poll(async () => (await measureImage()).x).toBeLessThan(x - 100);
  });
});

test('"Create PDF" opens the report in the preview', async ({ context, page }) => {
  const { press } = createDriver(page);
  await launchApp(page);
  await press('Report', 'tab');
  const [reportPage] = await Promise.all([context.waitForEvent('page'), press('Create PDF')]);

  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText(
    'Pain and wellbeing report',
  );
});
