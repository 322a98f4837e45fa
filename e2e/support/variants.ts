import { expect } from '@playwright/test';

import { addPageStyle } from '../../dev/automation/launchApp';

const FULL_SIZE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };

const SIZES = {
  regular: { ...FULL_SIZE, textScale: 1 },
  'text-150': { ...FULL_SIZE, textScale: 1.5 },
  'text-357': { ...FULL_SIZE, textScale: 3.571 },
  'large-text': {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    textScale: 2,
  },
};

export function createVariant(language, theme, size) {
  return { name: `${language}-${theme}-${size}`, language, theme, ...SIZES[size] };
}

export const ALL_VARIANTS = ['en', 'ja'].flatMap((language) =>
  ['light', 'dark'].flatMap((theme) =>
    ['regular', 'text-150', 'large-text'].map((size) => createVariant(language, theme, size)),
  ),
);

/** The largest text size of iOS, for the main screens only. */
export const LARGEST_VARIANTS = ['en', 'ja'].map((language) =>
  createVariant(language, 'light', 'text-357'),
);

/** Runs in the page. react-native-web drops `maxFontSizeMultiplier`, so it is read from React. */
function applyScaleLimits(textScale) {
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto]:not([style*=--text-scale])')) {
      let fiber =
        element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
      while (fiber && typeof fiber.type !== 'string' && !fiber.memoizedProps?.maxFontSizeMultiplier)
        fiber = fiber.return;
      const limit = fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
      element.style.setProperty('--text-scale', Math.min(textScale, limit));
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Does what a phone's text size setting does: scales all text but icons, and reports `fontScale`. */
async function scaleText(page, textScale) {
  const rules = ['font-size', 'line-height'].flatMap((property) =>
    Array.from(
      { length: 60 },
      (_, index) =>
        `[style*="${property}: ${index + 1}px"]:not([style*=Ionicons]) { ${property}: calc(${index + 1}px * var(--text-scale, ${textScale})) !important }`,
    ),
  );
  await addPageStyle(page, rules.join('\n'));
  await page.addInitScript(applyScaleLimits, textScale);

  // react-native-web has no setting for fontScale, so the constant is replaced in the response.
  await page.route('**/web/index-*.js', async (route) => {
    const source = await (await route.fetch()).text();
    expect(source).toContain('fontScale:1,');
    const body = source.replaceAll('fontScale:1,', `fontScale:${textScale},`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}

/** Call before the app is launched. */
export async function emulatePhone(page, { viewport, insets, textScale }) {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (textScale !== 1) await scaleText(page, textScale);
}
