import { PLUM_BRANCH_SVG } from '@content/plumBranch';
import type { Language } from '@content/strings';
import type { Locator, Page } from '@playwright/test';

import { type Markup, markup, createRawMarkup } from '@/lib/pdf/markup';
import { lightColors as colors } from '@/theme/colors';

import type { Frame } from './encodeVideo';

export const VIDEO_VIEWPORT = { width: 405, height: 720 };
const CAPTION_HEIGHT = 124;
const RENDER_DELAY_MS = 700;
const SCROLL_FRAME_COUNT = 12;

const FONTS = {
  en: { regular: 'OpenSans_400Regular', bold: 'OpenSans_700Bold' },
  ja: { regular: 'BIZUDPGothic_400Regular', bold: 'BIZUDPGothic_700Bold' },
};

/** Captures the running app frame by frame, so that the pace does not depend on the machine. */
export interface Recorder {
  frames: Frame[];
  /** Pictures of the app without the caption, for the PDF. */
  illustrations: Buffer[];
  holdFrame(seconds: number): Promise<void>;
  showTitle(title: string, subtitle: string): Promise<void>;
  showCaption(title: string, text: string): Promise<void>;
  /** Covers the app until the next caption. */
  showImage(png: Buffer): Promise<void>;
  /** The position is a fraction of the target's width and height. */
  tapControl(target: Locator, position?: { x: number; y: number }): Promise<void>;
  typeInto(input: Locator, text: string): Promise<void>;
  /** Scrolls until `target` is `offset` points below the top of its list. */
  scrollTo(target: Locator, offset: number): Promise<void>;
  captureIllustration(): Promise<void>;
}

function buildStyles(language: Language): string {
  const { regular, bold } = FONTS[language];
  return `
    #root { margin-top: ${CAPTION_HEIGHT}px; height: calc(100% - ${CAPTION_HEIGHT}px) }
    #overlay > *, #caption { position: fixed; z-index: 9; box-sizing: border-box; font: 16px/1.45 ${regular} }
    #overlay b, #caption b { display: block; font: 20px/1.6 ${bold} }
    #caption { inset: 0 0 auto; height: ${CAPTION_HEIGHT}px; padding: 9px 16px; background: ${colors.text}; color: ${colors.background} }
    .title { inset: 0; z-index: 10 !important; padding: 110px 80px; text-align: center; background: ${colors.background}; color: ${colors.text} }
    #overlay .title b { margin-top: 120px; font-size: 36px }
    .image { top: ${CAPTION_HEIGHT}px; width: 100%; height: calc(100% - ${CAPTION_HEIGHT}px); object-fit: cover; object-position: top }
    .touch { width: 52px; height: 52px; margin: -26px; border: 3px solid ${colors.surface}; border-radius: 50%; background: ${colors.chartFrequency}88 }`;
}

export async function createRecorder(page: Page, language: Language): Promise<Recorder> {
  const frames: Frame[] = [];
  const illustrations: Buffer[] = [];
  await page.addStyleTag({ content: buildStyles(language) });
  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'beforeend',
      '<div id="caption"></div><div id="overlay"></div>',
    ),
  );

  async function setContent(id: string, { source }: Markup): Promise<void> {
    await page.locator(`#${id}`).evaluate((element, html) => (element.innerHTML = html), source);
  }

  async function captureFrame(seconds: number): Promise<void> {
    frames.push({ png: await page.screenshot(), seconds });
  }

  /** Waits for two identical screenshots, because a busy machine renders a screen in stages. */
  async function holdFrame(seconds: number): Promise<void> {
    let png = await page.screenshot();
    let previousPng: Buffer;
    do {
      previousPng = png;
      await page.waitForTimeout(RENDER_DELAY_MS);
      png = await page.screenshot();
    } while (!png.equals(previousPng));
    frames.push({ png, seconds });
  }

  async function holdOverlay(content: Markup, seconds: number): Promise<void> {
    await setContent('overlay', content);
    await captureFrame(seconds);
    await setContent('overlay', markup``);
  }

  return {
    frames,
    illustrations,
    holdFrame,
    showTitle: (title, subtitle) =>
      holdOverlay(
        markup`<div class="title">${createRawMarkup(PLUM_BRANCH_SVG)}<b>${title}</b>${subtitle}</div>`,
        2,
      ),
    async showCaption(title, text) {
      await setContent('overlay', markup``);
      await setContent('caption', markup`<b>${title}</b>${text}`);
      await holdFrame(2.5);
    },
    showImage: (png) =>
      setContent(
        'overlay',
        markup`<img class="image" src="data:image/png;base64,${png.toString('base64')}">`,
      ),
    async tapControl(target, position = { x: 0.5, y: 0.5 }) {
      const box = await target.boundingBox();
      if (!box) throw new Error(`${String(target)} is not visible`);
      const [x, y] = [box.x + box.width * position.x, box.y + box.height * position.y];
      await holdOverlay(markup`<div class="touch" style="left:${x}px;top:${y}px"></div>`, 0.6);
      await page.mouse.click(x, y);
      await holdFrame(1);
    },
    async typeInto(input, text) {
      await input.clear();
      for (const character of text) {
        await page.keyboard.insertText(character);
        await captureFrame(Math.min(0.3, 1.6 / text.length));
      }
      await holdFrame(0.8);
    },
    async scrollTo(target, offset) {
      for (let remaining = SCROLL_FRAME_COUNT; remaining > 0; remaining -= 1) {
        await target.evaluate(
          (element, step) => {
            let list = element.parentElement;
            while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
            const distance =
              element.getBoundingClientRect().top - (list?.getBoundingClientRect().top ?? 0);
            list?.scrollBy(0, (distance - step.offset) / step.remaining);
          },
          { offset, remaining },
        );
        await captureFrame(0.05);
      }
      await holdFrame(0.5);
    },
    async captureIllustration() {
      const clip = { ...VIDEO_VIEWPORT, x: 0, y: CAPTION_HEIGHT };
      illustrations.push(await page.screenshot({ clip, type: 'jpeg', quality: 75 }));
    },
  };
}
