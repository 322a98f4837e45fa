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

/** PDF extraction can return compatibility forms of kanji, and adds whitespace. */
const normalizeText = (text) => text.normalize('NFKC').replace(/\s/g, '');

/** Prints the report of `device`, keeps it in dist/pdf, and returns the text of each page. */
async function printPages(page, device, name, { regionCode = 'JP', ...options } = {}) {
  const pdf = await printPdf(page, await buildHtml(device, options), getPageLayout(regionCode));
  await mkdir('dist/pdf', { recursive: true });
  await writeFile(`dist/pdf/${name}.pdf`, pdf);
  return (await extractText(new Uint8Array(pdf))).text.map(normalizeText);
}

function fillWithSample(options) {
  return ({ services }, language) => {
    const clock = { ...services.clock, getNow: () => `${TODAY}T23:00:00+09:00` };
    return writeSampleData({ ...services, clock }, { language, dayCount: 30, ...options });
  };
}

const DIARIES = {
  empty: { dayCount: 14, fill: async () => undefined },
  'one-entry': {
    dayCount: 14,
    fill: (device) => storeRecords(device, { entries: [createEntry()] }),
  },
  typical: { dayCount: 14, fill: fillWithSample({}) },
  'typical-30': { dayCount: 30, fill: fillWithSample({}) },
  heavy: { dayCount: 30, fill: fillWithSample({ entriesPerDay: 20, textRepeatCount: 4 }) },
};

for (const language of ['en', 'ja']) {
  const { t } = createI18n(language);
  const getText = (key) => normalizeText(t(key));

  for (const [diaryName, { dayCount, fill }] of Object.entries(DIARIES)) {
    for (const regionCode of ['JP', 'US']) {
      const name = `${language}-${diaryName}-${regionCode}`;

      test(`${name} has the overview on page 1, every section and no blank page`, async ({
        page,
      }) => {
        const device = createTestDevice();
        await fill(device, language);
        const pages = await printPages(page, device, name, { language, dayCount, regionCode });
        const [overview, ...details] = pages;

        for (const key of ['report.questionsTitle', 'pdf.dayByDay', 'pdf.comparison']) {
          expect(overview).toContain(getText(key));
        }
        expect(overview).toContain(getText('pdf.footer').slice(0, 10));
        expect(details.join('')).toContain(getText('pdf.exercisesTitle'));
        expect(details.join('')).toContain(getText('pdf.recordsTitle'));
        expect(pages).not.toContain('');
      });
    }
  }
}

test('a long Japanese note is printed whole, across pages, in the English report', async ({
  page,
}) => {
  const note = `${'朝の階段でひざが痛みました。今日は休みます。ひとやすみする。\n'.repeat(97).slice(0, 2997)}終わり`;
  const device = createTestDevice();
  await storeRecords(device, { entries: [createEntry({ note })] });
  const pages = await printPages(page, device, 'en-long-note');

  expect(pages.join('')).toContain(normalizeText(note));
  expect(pages.filter((text) => text.includes('階段')).length).toBeGreaterThan(1);
});

test('a note longer than a page starts under its section heading', async ({ page }) => {
  const device = createTestDevice();
  await storeRecords(device, { entries: [createEntry({ note: 'Stairs\n'.repeat(100) })] });
  const pages = await printPages(page, device, 'en-many-lines');

  expect(pages.find((text) => text.includes('Dailyrecords:'))).toContain('Stairs');
});

test('all 30 questions of a heavy diary are printed', async ({ page }) => {
  const device = createTestDevice();
  await DIARIES.heavy.fill(device, 'en');
  const pages = await printPages(page, device, 'en-questions');

  expect(pages.join('')).toContain(normalizeText('30. How long should I hold'));
});
