import { LONG_TEXT, TYPICAL } from './samples';

const pressPreviousDay = ({ press, t }) => press(t('time.previousDay'));

export const DIARY_SCENES = {
  'today-empty': {},
  'today-filled': { sample: TYPICAL },
  'today-long-text': { sample: LONG_TEXT },
  'today-after-midnight': { sample: TYPICAL, now: '2027-01-11T01:10:00+09:00' },
  'today-loading': { faults: { database: 'hang' }, act: pressPreviousDay },
  'today-error': { faults: { database: 'failReads' }, href: '/', act: pressPreviousDay },
  'today-undo-toast': {
    sample: TYPICAL,
    act: ({ press, t }) => press(t('completions.again')),
  },
  'today-remove-dialog': {
    sample: TYPICAL,
    act: ({ page }) => page.getByRole('checkbox', { checked: true }).first().click(),
  },
  'calendar-filled': { sample: TYPICAL, href: '/calendar' },
  'calendar-error': { faults: { database: 'failReads' }, href: '/calendar' },
  'pain-new': { href: '/pain' },
  'pain-filled': {
    sample: TYPICAL,
    href: '/pain',
    async act({ chooseScore, press, t }) {
      await press(t('pain.sameAsLast'));
      await chooseScore(7);
    },
  },
  'pain-other-view': {
    sample: TYPICAL,
    href: '/pain?id=pain-2027-01-09-0',
    async act({ findControl, press, t }) {
      await press(t('body.views.back'), 'radio');
      await findControl(t('pain.showList'))
        .or(findControl(t('pain.showMap')))
        .click();
    },
  },
  'pain-missing-score': { href: '/pain', act: ({ press, t }) => press(t('common.save')) },
  'pain-time-dialog': {
    href: '/pain',
    act: ({ page, t }) => page.getByText(t('common.change')).click(),
  },
  'pain-discard-dialog': {
    href: '/pain',
    async act({ chooseScore, press, t }) {
      await chooseScore(10);
      await press(t('common.close'));
    },
  },
  'pain-delete-dialog': {
    sample: TYPICAL,
    href: '/pain?id=pain-2027-01-10-0',
    act: ({ press, t }) => press(t('pain.delete')),
  },
  'pain-save-error': {
    faults: { database: 'failWrites' },
    href: '/pain',
    async act({ chooseScore, press, t }) {
      await chooseScore(0);
      await press(t('pain.saveWithScore', { score: 0 }));
    },
  },
  'pain-draft-restored': {
    href: '/pain',
    async act({ chooseScore, page, t }) {
      await chooseScore(4);
      await page.waitForTimeout(1500);
      await page.reload();
      await page.getByText(t('editor.draftRestored')).waitFor();
    },
  },
  'pain-not-found': { href: '/pain?id=deleted' },
  'summary-empty': { href: '/summary?date=2027-01-10' },
  'summary-filled': { sample: LONG_TEXT, href: '/summary?date=2027-01-03' },
  'summary-range-error': {
    sample: TYPICAL,
    href: '/summary?date=2027-01-10',
    async act({ press, t, typeText }) {
      await press(t('summary.enterDuration'));
      await typeText(t('summary.fields.anxiety'), '11');
      await press(t('common.save'));
    },
  },
  'summary-time-dialog': {
    sample: TYPICAL,
    href: '/summary?date=2027-01-10',
    act: ({ press, t }) => press(t('summary.fields.bedtime')),
  },
};
