import { LONG_TEXT, TYPICAL } from './samples';

const pressCreatePdf = ({ press, t }) => press(t('pdf.create'));

const openSection = ({ press, t }, name) => press(t(`report.sections.${name}`), 'radio');
const openRanges = ({ press, t }) => press(t('report.lastDays', { days: 14 }));

async function choose30Days(driver) {
  await openRanges(driver);
  await driver.press(driver.t('report.lastDays', { days: 30 }), 'radio');
}

export const REPORT_SCENES = {
  'report-empty': { href: '/report' },
  'report-free': { sample: TYPICAL, href: '/report' },
  'report-30-days': {
    sample: LONG_TEXT,
    isPro: true,
    href: '/report',
    act: choose30Days,
  },
  'report-range-dialog': { sample: TYPICAL, href: '/report', act: openRanges },
  'report-area-dialog': {
    sample: TYPICAL,
    href: '/report',
    act: ({ press, t }) => press(t('report.allAreas')),
  },
  'report-by-day': {
    sample: TYPICAL,
    href: '/report',
    act: (driver) => openSection(driver, 'byDay'),
  },
  'report-by-day-30': {
    sample: LONG_TEXT,
    isPro: true,
    href: '/report',
    async act(driver) {
      await openSection(driver, 'byDay');
      await choose30Days(driver);
    },
  },
  'report-compare': {
    sample: TYPICAL,
    href: '/report',
    act: (driver) => openSection(driver, 'compare'),
  },
  'report-pdf-options': { sample: TYPICAL, href: '/pdf-options' },
  'report-one-entry': {
    href: '/pain',
    async act({ chooseScore, press, t }) {
      await chooseScore(0);
      await press(t('pain.saveWithScore', { score: 0 }));
      await press(t('tabs.report'), 'tab');
    },
  },
  'report-summaries-only': { sample: { dayCount: 9, entriesPerDay: 0 }, href: '/report' },
  'report-loading': { faults: { database: 'hang' }, href: '/report' },
  'report-error': { faults: { database: 'failReads' }, href: '/report' },
  'report-pdf-busy': { faults: { sharing: 'hang' }, href: '/report', act: pressCreatePdf },
  'report-pdf-error': { faults: { sharing: 'fail' }, href: '/report', act: pressCreatePdf },
  'report-tag-dialog': {
    sample: TYPICAL,
    href: '/report',
    async act(driver) {
      await openSection(driver, 'compare');
      await driver.press(driver.t('contexts.walking'));
    },
  },
};
