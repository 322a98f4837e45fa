import { type Language, LANGUAGES } from '@content/strings';
import { HELP_STEPS } from '@content/strings/help';
import { type Browser, chromium } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';

import { getPageLayout } from '@/lib/pdf/pdfFile';

import { createDriver } from '../automation/createDriver';
import { launchApp, PHONE_CONTEXT } from '../automation/launchApp';
import { CHROMIUM_OPTIONS, startPreviewServer } from '../automation/preview';
import { printPdf } from '../automation/printPdf';
import { buildManualHtml } from './help/buildManualHtml';
import { createRecorder, VIDEO_VIEWPORT } from './help/createRecorder';
import { encodeVideo } from './help/encodeVideo';
import { WALKTHROUGH } from './help/walkthrough';

const OUTPUT_DIRECTORY = 'assets/help';

async function generateGuide(browser: Browser, language: Language): Promise<void> {
  const options = { ...PHONE_CONTEXT, viewport: VIDEO_VIEWPORT, deviceScaleFactor: 2 };
  const context = await browser.newContext(options);
  const page = await context.newPage();
  // Before the sample's first entry of the day, so that the guide starts on an empty Today.
  await launchApp(page, { language, now: '2027-01-10T05:50:00+09:00', sample: { dayCount: 20 } });
  await page.clock.setSystemTime('2027-01-10T18:20:00+09:00');

  const driver = createDriver(page, language);
  const { t } = driver;
  const recorder = await createRecorder(page, language);
  await recorder.showTitle(t('common.appName'), t('help.title'));
  for (const [index, step] of HELP_STEPS.entries()) {
    const title = `${index + 1}. ${t(`help.steps.${step}.title`)}`;
    await recorder.showCaption(title, t(`help.steps.${step}.text`));
    await WALKTHROUGH[step](recorder, driver, language);
  }
  await encodeVideo(recorder.frames, `${OUTPUT_DIRECTORY}/guide-${language}.mp4`);

  const html = await buildManualHtml(t, language, recorder.illustrations);
  const pdf = await printPdf(await browser.newPage(), html, getPageLayout('JP'));
  await writeFile(`${OUTPUT_DIRECTORY}/manual-${language}.pdf`, pdf);
}

async function generateGuides(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const server = await startPreviewServer();
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  try {
    await Promise.all(LANGUAGES.map((language) => generateGuide(browser, language)));
  } finally {
    await browser.close();
    server.close();
  }
}

void generateGuides();
