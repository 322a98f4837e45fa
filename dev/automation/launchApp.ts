import type { Language } from '@content/strings';
import type { BrowserContextOptions, Page } from '@playwright/test';

import type { Outcomes } from '../fakes/outcomes';
import type { SampleOptions } from '../sampleData/writeSampleData';
import { PREVIEW_URL } from './preview';

/** A Sunday evening, so that the week strip is full. */
const PREVIEW_NOW = '2027-01-10T21:40:00+09:00';

export const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'Asia/Tokyo',
  locale: 'en-US',
};

export interface LaunchOptions {
  language?: Language;
  theme?: 'light' | 'dark';
  isOnboarded?: boolean;
  isPro?: boolean;
  outcomes?: Partial<Outcomes>;
  sample?: Omit<SampleOptions, 'language'>;
  now?: string;
}

/** Applies `css` to each document that `page` loads from now on. */
export async function addPageStyle(page: Page, css: string): Promise<void> {
  await page.addInitScript((text) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(text);
    document.adoptedStyleSheets.push(sheet);
  }, css);
}

/** Opens the preview in `page` with the given stored settings, records and fake outcomes. */
export async function launchApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  const { language = 'en', theme = 'light', isOnboarded = true, isPro = false } = options;
  const { outcomes, sample, now = PREVIEW_NOW } = options;
  const state = { language, theme, noticeAcceptedAt: isOnboarded ? now : null, proUnlocked: isPro };

  await page.clock.install({ time: now });
  await page.addInitScript(
    ({ settings, initialOutcomes }) => {
      localStorage.settings ??= settings;
      globalThis.anbaiInitialOutcomes = initialOutcomes;
    },
    { settings: JSON.stringify({ state, version: 2 }), initialOutcomes: outcomes },
  );
  await addPageStyle(page, '[data-testid=dev-panel-handle] { display: none !important }');
  await page.goto(PREVIEW_URL);
  await page.getByRole('heading').first().waitFor();
  if (sample) await page.evaluate((size) => anbai.loadSampleData(size), { ...sample, language });
}

export async function navigateTo(page: Page, href: string): Promise<void> {
  await page.evaluate((target) => anbai.navigate(target), href);
}

export async function setOutcomes(page: Page, outcomes: Partial<Outcomes>): Promise<void> {
  await page.evaluate((changes) => void Object.assign(anbai.outcomes, changes), outcomes);
}
