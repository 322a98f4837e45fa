import { expect } from '@playwright/test';

import { addPageStyle } from '../../dev/automation/launchApp';

const SIZES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, textScale: 1 },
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
    Object.keys(SIZES).map((size) => createVariant(language, theme, size)),
  ),
);

/** Does what a phone's text size setting does: scales all text but icons, and reports `fontScale`. */
async function scaleText(page, textScale) {
  const rules = ['font-size', 'line-height'].flatMap((property) =>
    Array.from(
      { length: 60 },
      (_, index) =>
        `[style*="${property}: ${index + 1}px"]:not([style*=Ionicons]) { ${property}: ${(index + 1) * textScale}px !important }`,
    ),
  );
  await addPageStyle(page, rules.join('\n'));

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
