import { LONG_TEXT, TYPICAL } from './samples';

const DETAIL = '/exercise?id=exercise-0';
const EDITOR = '/exercise/edit?id=exercise-0';

export const EXERCISE_SCENES = {
  'exercises-empty': { href: '/exercises' },
  'exercises-filled': { sample: TYPICAL, href: '/exercises' },
  'exercises-archived': {
    sample: LONG_TEXT,
    href: '/exercises',
    act: ({ press, t }) => press(t('logs.archived'), 'radio'),
  },
  'exercises-error': { faults: { database: 'failReads' }, href: '/exercises' },
  'exercise-detail': { sample: TYPICAL, isPro: true, href: DETAIL },
  'exercise-detail-refunded': { sample: LONG_TEXT, href: DETAIL },
  'exercise-detail-no-history': { sample: TYPICAL, href: '/exercise?id=exercise-2' },
  'exercise-detail-missing-photo': {
    sample: TYPICAL,
    isPro: true,
    async act({ page, t }) {
      await page.evaluate((href) => {
        const paths = Object.keys(localStorage).filter((key) => key.startsWith('photos/'));
        paths.forEach((path) => localStorage.removeItem(path));
        anbai.navigate(href);
      }, DETAIL);
      await page.getByLabel(t('photos.unavailable')).first().waitFor();
    },
  },
  'exercise-schedule-sheet': {
    sample: TYPICAL,
    href: EDITOR,
    act: ({ press, t }) => press(t('exercises.fields.daysPerWeek')),
  },
  'exercise-photo-viewer': { sample: TYPICAL, isPro: true, href: '/exercise/photos?id=exercise-0' },
  'exercise-completion': { sample: TYPICAL, href: '/exercise/completion?parentId=exercise-0' },
  'exercise-editor-errors': {
    href: '/exercise/edit',
    act: ({ press, t }) => press(t('common.save')),
  },
  'exercise-editor-pro': { sample: TYPICAL, isPro: true, href: EDITOR },
  'exercise-editor-refunded': { sample: TYPICAL, href: EDITOR },
  'exercise-editor-camera-denied': {
    faults: { photoPicker: 'deny' },
    href: '/exercise/edit',
    act: ({ press, t }) => press(t('photos.camera')),
  },
  'exercise-editor-photo-limit': {
    isPro: true,
    faults: { photoPicker: 'pickEleven' },
    href: '/exercise/edit',
    act: ({ press, t }) => press(t('photos.library')),
  },
  'exercise-staff-dialog': {
    sample: TYPICAL,
    isPro: true,
    href: EDITOR,
    act: ({ page, t }) =>
      page.getByRole('button', { name: t('providers.linked', { name: '' }) }).click(),
  },
  'exercise-delete-dialog': {
    sample: TYPICAL,
    href: EDITOR,
    act: ({ press, t }) => press(t('exercises.delete')),
  },
};
