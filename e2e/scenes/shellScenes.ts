import { TYPICAL } from './samples';

async function enableReminders({ page, press, t }, kinds) {
  for (const kind of kinds) {
    await press(t(`reminders.kinds.${kind}.title`), 'switch');
    // Ends the guard against a double tap.
    await page.clock.fastForward(1000);
  }
}

export const SHELL_SCENES = {
  'onboarding-welcome': { isOnboarded: false },
  'onboarding-medical': {
    isOnboarded: false,
    act: ({ press, t }) => press(t('onboarding.continue')),
  },
  'onboarding-storage': {
    isOnboarded: false,
    async act({ page, press, t }) {
      await press(t('onboarding.continue'));
      await page.clock.fastForward(1000);
      await press(t('onboarding.understand'));
    },
  },
  'startup-error': { outcomes: { database: 'failOpen' } },
  'startup-delete-dialog': {
    outcomes: { database: 'failOpen' },
    act: ({ press, t }) => press(t('deleteAll.title')),
  },
  'settings-free': { href: '/settings' },
  'settings-pro': { isPro: true, href: '/settings' },
  'settings-language-dialog': {
    href: '/settings',
    act: ({ press, t }) => press(t('settings.language')),
  },
  'settings-restore-unreachable': {
    faults: { store: 'fail' },
    href: '/settings',
    act: ({ press, t }) => press(t('pro.restore')),
  },
  'settings-delete-dialog': {
    href: '/settings',
    async act({ press, t }) {
      await press(t('deleteAll.title'));
      await press(t('deleteAll.confirm'));
    },
  },
  'settings-notice': { href: '/notice?type=storage' },
  'settings-privacy': { href: '/privacy' },
  'settings-licences': { href: '/licences' },
  'settings-help': { href: '/help' },
  'settings-help-error': {
    faults: { sharing: 'fail' },
    href: '/help',
    act: ({ press, t }) => press(t('help.openPdf')),
  },
  'reminders-off': { href: '/reminders' },
  'reminders-on': {
    sample: TYPICAL,
    href: '/reminders',
    act: (driver) => enableReminders(driver, ['pain', 'summary']),
  },
  'reminders-no-exercises': {
    href: '/reminders',
    async act(driver) {
      const { page, t } = driver;
      const note = t('reminders.noExercises');
      await enableReminders(driver, ['exercises']);
      // Large text has word joiners, and the plain string as its label.
      await page.getByText(note).or(page.getByLabel(note)).waitFor();
    },
  },
  'reminders-denied': {
    outcomes: { notificationPermission: 'denied' },
    href: '/reminders',
    act: (driver) => enableReminders(driver, ['pain']),
  },
  'reminders-time-sheet': {
    href: '/reminders',
    async act(driver) {
      await enableReminders(driver, ['pain']);
      await driver.page.getByRole('button', { name: /8:00/ }).click();
    },
  },
};
