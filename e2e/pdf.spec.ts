import { mkdir, writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';

import { createI18n } from '@/i18n/createI18n';
import { getPageLayout } from '@/lib/pdf/pdfFile';

import { printPdf } from '../dev/automation/printPdf';
import { writeSampleData } from '../dev/sampleData/writeSampleData';
import { buildHtml } from '../test/support/buildHtml';
import { createTestDevice } from '../test/support/createTestDevice';
import { createEntry, storeRecords, TODAY } from '../test/support/records';
import { createCrowdedRecords, DENSE_LIMITS, REGULAR_LIMITS } from './support/crowdedDiary';

/** PDF extraction can return compatibility forms of kanji, and adds whitespace. */
const normalizeText = (text) => text.normalize('NFKC').replace(/\s/g, '');

const PAGE_FOOTER = /^\d+\/\d+\D+\d{4}-\d\d-\d\d.\d{4}-\d\d-\d\d/;

/** Prints `html`, keeps it and its PDF in dist/pdf, and returns the text of each page. */
async function printHtml(page, html, name, regionCode) {
  const pdf = await printPdf(page, html, getPageLayout(regionCode));
  await mkdir('dist/pdf', { recursive: true });
  await writeFile(`dist/pdf/${name}.html`, html);
  await writeFile(`dist/pdf/${name}.pdf`, pdf);
  return (await extractText(new Uint8Array(pdf))).text.map(normalizeText);
}

async function printPages(page, device, name) {
  return printHtml(page, await buildHtml(device), name, 'JP');
}

function fillWithSample(options) {
  return ({ services }, language) => {
    const clock = { ...services.clock, getNow: () => `${TODAY}T23:00:00+09:00` };
    return writeSampleData({ ...services, clock }, { language, dayCount: 30, ...options });
  };
}

const fillWithCrowded = (limits) => (device, language) =>
  storeRecords(device, createCrowdedRecords(language, limits));

const DIARIES = {
  empty: async () => undefined,
  'one-entry': (device) => storeRecords(device, { entries: [createEntry()] }),
  typical: fillWithSample({}),
  heavy: fillWithSample({ entriesPerDay: 20, textRepeatCount: 4 }),
  '100-a-day': fillWithSample({ entriesPerDay: 100 }),
  'crowded-regular': fillWithCrowded(REGULAR_LIMITS),
  'crowded-dense': fillWithCrowded(DENSE_LIMITS),
};
/** Android prints Roboto. Liberation Sans is close to the Helvetica Neue that iOS prints. */
const FONTS = ['Roboto', 'Liberation Sans'];
const PIXELS_PER_POINT = 4 / 3;
/** More than one line of text. */
const MIN_SPARE_HEIGHT = 20;

function applyFont(html, font) {
  return html.replace(
    '</head>',
    `<style>body { font-family: '${font}', 'Noto Sans CJK JP' }</style></head>`,
  );
}

/** Returns the height, in CSS pixels, that page 1 leaves free on the paper of `regionCode`. */
async function measureSpareHeight(page, html, regionCode) {
  const { width, height, margin } = getPageLayout(regionCode);
  const toPixels = (points) => Math.floor((points - 2 * margin) * PIXELS_PER_POINT);
  await page.setViewportSize({ width: toPixels(width), height: toPixels(height) });
  await page.setContent(
    html.replace('</head>', '<style>.details { display: none }</style></head>'),
  );
  return toPixels(height) - (await page.locator('.overview').boundingBox()).height;
}

for (const language of ['en', 'ja']) {
  const { t } = createI18n(language);
  const getText = (key) => normalizeText(t(key));

  for (const [diaryName, fill] of Object.entries(DIARIES)) {
    for (const dayCount of [14, 30]) {
      const name = `${language}-${diaryName}-${dayCount}`;
      const createHtml = async () => {
        const device = createTestDevice();
        await fill(device, language);
        return buildHtml(device, { language, dayCount, includesFeelings: false });
      };

      test(`${name} leaves room on page 1, on each paper and in each font`, async ({ page }) => {
        const html = await createHtml();
        for (const font of FONTS) {
          for (const regionCode of ['JP', 'US']) {
            const spareHeight = await measureSpareHeight(page, applyFont(html, font), regionCode);
            expect.soft(spareHeight, `${font}, ${regionCode}`).toBeGreaterThan(MIN_SPARE_HEIGHT);
          }
        }
      });

      test(`${name} prints the overview on page 1, then every section`, async ({ page }) => {
        test.slow(diaryName === '100-a-day');
        // Each diary is printed once in each font, on Letter, which is the shorter paper.
        const font = FONTS[dayCount === 14 ? 0 : 1];
        const pages = await printHtml(page, applyFont(await createHtml(), font), name, 'US');
        const [overview, ...details] = pages;

        expect(overview).toContain(getText('pdf.feelingsLeftOut'));
        expect(overview).not.toContain(getText('pdf.exercisesTitle'));
        expect(details.join('')).toContain(getText('pdf.exercisesTitle'));
        expect(details.join('')).toContain(getText('pdf.recordsTitle'));
        expect(pages.filter((text) => text.replace(PAGE_FOOTER, '') === '')).toEqual([]);
      });
    }
  }
}

test('each page carries the range and its number', async ({ page }) => {
  const pages = await printPages(page, createTestDevice(), 'en-page-numbers');
  expect(pages.map((text) => text.match(PAGE_FOOTER)?.[0])).toEqual([
    '1/2Anbai·2026-12-28–2027-01-10',
    '2/2Anbai·2026-12-28–2027-01-10',
  ]);
});

test('a long Japanese note is printed whole, with its date on each page, in the English report', async ({
  page,
}) => {
  const note = `${'朝の階段でひざが痛みました。今日は休みます。ひとやすみする。\n'.repeat(97).slice(0, 2997)}終わり`;
  const device = createTestDevice();
  await storeRecords(device, { entries: [createEntry({ note })] });
  const pages = await printPages(page, device, 'en-long-note');

  const notePages = pages.filter((text) => text.includes('階段'));
  const japaneseText = notePages.join('').replace(/[^\u3000-\u9fff]/g, '');

  expect(japaneseText).toBe(normalizeText(note));
  expect(notePages.length).toBeGreaterThan(1);
  expect(notePages.filter((text) => !text.includes('Sunday,January10'))).toEqual([]);
});

test('a note longer than a page starts under its section heading', async ({ page }) => {
  const device = createTestDevice();
  await storeRecords(device, { entries: [createEntry({ note: 'Stairs\n'.repeat(100) })] });
  const pages = await printPages(page, device, 'en-many-lines');

  expect(pages.find((text) => text.includes('Dailyrecords'))).toContain('Stairs');
});

test('all 30 questions of a heavy diary are printed', async ({ page }) => {
  const device = createTestDevice();
  await DIARIES.heavy(device, 'en');
  const pages = await printPages(page, device, 'en-questions');

  expect(pages.join('')).toContain(normalizeText('30. How long should I hold'));
});
