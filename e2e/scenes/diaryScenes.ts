import { LONG_TEXT, TYPICAL } from './samples';

const pressPreviousDay = ({ press, t }) => press(t('time.previousDay'));

async function openTimeSheet(driver) {
  await pressPreviousDay(driver);
  await driver.page
    .getByRole('button', { name: new RegExp(`^${driver.t('today.addPainLabel')}`) })
    .click();
}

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
  'today-draft': {
    sample: TYPICAL,
    href: '/pain?date=2027-01-04&time=09:00',
    async act(driver) {
      const { chooseScore, press, t } = driver;
      await chooseScore(4);
      await press(t('common.close'));
      await press(t('editor.finishLater'));
      for (let count = 0; count < 3; count += 1) await pressPreviousDay(driver);
    },
  },
  'today-time-sheet': { sample: TYPICAL, act: openTimeSheet },
  'today-time-picker': {
    sample: TYPICAL,
    async act(driver) {
      await openTimeSheet(driver);
      await driver.press(driver.t('time.another'));
    },
  },
  'today-view-toast': {
    href: '/pain?date=2027-01-04&time=09:00',
    async act({ chooseScore, page }) {
      await chooseScore(4);
      await page.getByRole('button').last().click();
    },
  },
  'today-later-date': {
    sample: { dayCount: 1 },
    async act({ page, press, t }) {
      await page.clock.setSystemTime('2027-01-09T12:00:00+09:00');
      await page.reload();
      await press(t('time.nextDay'));
    },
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
  'pain-future-time': {
    href: '/pain',
    async act({ findControl, page, t }) {
      await page.getByText(t('common.change')).click();
      await findControl(t('time.hour'), 'combobox').selectOption({ index: 23 });
    },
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
    async act({ chooseScore, page, press, t }) {
      await chooseScore(4);
      await page.waitForTimeout(1500);
      await page.goto('/');
      await press(t('drafts.titles.pain'));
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
  'summary-date-sheet': {
    sample: TYPICAL,
    href: '/summary?date=2027-01-10',
    async act(driver) {
      await driver.page.getByRole('button', { name: driver.t('summary.changeDate') }).click();
      await pressPreviousDay(driver);
    },
  },
  'summary-time-dialog': {
    sample: TYPICAL,
    href: '/summary?date=2027-01-10',
    act: ({ press, t }) => press(t('summary.fields.bedtime')),
  },
};
