import { LONG_TEXT, TYPICAL } from './samples';

const openAddSheet = ({ press, t }) =>
  press(t('options.addToGroup', { group: t('pain.sensationsTitle') }));

const openTimeSheet = ({ page, t }) =>
  page.getByRole('button', { name: t('common.change') }).click();

export const EDITOR_SCENES = {
  'pain-new': { href: '/pain' },
  'pain-filled': {
    sample: TYPICAL,
    href: '/pain',
    async act({ chooseScore, press, t }) {
      await press(t('pain.sameAsBefore'), 'checkbox');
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
  'pain-long-text': { sample: LONG_TEXT, href: '/pain', act: ({ chooseScore }) => chooseScore(10) },
  'pain-add-option': { href: '/pain', act: openAddSheet },
  'pain-add-option-error': {
    href: '/pain',
    async act(driver) {
      const { press, t, typeText } = driver;
      await openAddSheet(driver);
      await typeText(t('options.label'), t('options.introduction').repeat(2));
      await press(t('options.add'));
    },
  },
  'pain-missing-score': { href: '/pain', act: ({ press, t }) => press(t('common.save')) },
  'pain-time-dialog': { href: '/pain', act: openTimeSheet },
  'pain-future-time': {
    href: '/pain',
    async act(driver) {
      const { findControl, t } = driver;
      await openTimeSheet(driver);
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
    async act({ chooseScore, findControl, press, t }) {
      await chooseScore(4);
      await press(t('common.close'));
      await press(t('editor.finishLater'));
      await press(t('drafts.titles.pain'));
      await findControl(t('drafts.discard')).waitFor();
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
      await driver.press(driver.t('time.previousDay'));
      await driver.page.getByRole('alert').waitFor();
    },
  },
  'summary-date-taken': {
    sample: { dayCount: 3 },
    href: '/summary?date=2027-01-10',
    async act({ page, press, t }) {
      await page.getByRole('button', { name: t('summary.changeDate') }).click();
      await press(t('time.previousDay'));
      await page.getByRole('alert').waitFor();
    },
  },
  'summary-time-dialog': {
    sample: TYPICAL,
    href: '/summary?date=2027-01-10',
    act: ({ press, t }) => press(t('summary.fields.bedtime')),
  },
  'summary-last-times': {
    sample: TYPICAL,
    async act({ chooseScore, page, t }) {
      await page.clock.setSystemTime('2027-01-11T20:00:00+09:00');
      await page.reload();
      await page.getByRole('button', { name: t('summary.title') }).click();
      await chooseScore(4, t('summary.fields.fatigue'));
    },
  },
  'summary-duration-error': {
    href: '/summary?date=2027-01-10',
    async act({ press, t, typeText }) {
      await press(t('summary.enterDuration'));
      await typeText(t('summary.sleepHours'), '6');
      await typeText(t('summary.sleepMinutes'), '380');
      await press(t('common.save'));
    },
  },
  'summary-fall-error': {
    href: '/summary?date=2027-01-10',
    async act({ press, t, typeText }) {
      await typeText(t('summary.fields.falls'), '1');
      await typeText(t('summary.fields.fallNote'), t('contexts.stairs'));
      await typeText(t('summary.fields.falls'), '');
      await press(t('common.save'));
    },
  },
  'options-empty': { href: '/options' },
  'options-filled': { sample: TYPICAL, href: '/options' },
  'options-error': { faults: { database: 'failReads' }, href: '/options' },
  'options-edit-sheet': {
    sample: LONG_TEXT,
    href: '/options',
    act: ({ page, t }) =>
      page
        .getByRole('button', { name: t('common.edit') })
        .first()
        .click(),
  },
};
