import { LONG_TEXT, TYPICAL } from './samples';

const pressCreatePdf = ({ press, t }) => press(t('pdf.create'));

export const REPORT_SCENES = {
  'report-empty': { href: '/report' },
  'report-free': { sample: TYPICAL, href: '/report' },
  'report-30-days': {
    sample: LONG_TEXT,
    isPro: true,
    href: '/report',
    act: ({ press, t }) => press(t('units.period', { days: 30 }), 'radio'),
  },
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
    act: ({ press, t }) => press(t('contexts.walking')),
  },
};
