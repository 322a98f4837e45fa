import { LONG_TEXT, TYPICAL } from './samples';

const pressPreviousDay = ({ press, t }) => press(t('time.previousDay'));

/** Steps past the days that Today has read in advance. */
async function openUnreadDay(driver) {
  for (let count = 0; count < 3; count += 1) await pressPreviousDay(driver);
}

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
  'today-loading': { faults: { database: 'hang' }, act: openUnreadDay },
  'today-error': { faults: { database: 'failReads' }, href: '/', act: openUnreadDay },
  'today-undo-toast': {
    sample: TYPICAL,
    async act({ findControl, press, t }) {
      await press(t('completions.add'));
      await findControl(t('common.undo')).waitFor();
    },
  },
  'today-draft': {
    sample: TYPICAL,
    href: '/pain?date=2027-01-04&time=09:00',
    async act(driver) {
      const { chooseScore, press, t } = driver;
      await chooseScore(4);
      await press(t('common.close'));
      await press(t('editor.finishLater'));
      await openUnreadDay(driver);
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
};
