import { LONG_TEXT, TYPICAL } from './samples';

export const MEDICINE_SCENES = {
  'medicines-empty': { href: '/medicine/list' },
  'medicines-filled': { sample: TYPICAL, href: '/medicine/list' },
  'medicines-error': { faults: { database: 'failReads' }, href: '/medicine/list' },
  'medicine-detail': { sample: LONG_TEXT, href: '/medicine?id=medicine-0' },
  'medicine-dose': { sample: TYPICAL, href: '/medicine/dose?parentId=medicine-0' },
  'medicine-editor-error': {
    href: '/medicine/edit',
    act: ({ press, t }) => press(t('common.save')),
  },
  'medicine-delete-dialog': {
    sample: TYPICAL,
    href: '/medicine/edit?id=medicine-0',
    act: ({ press, t }) => press(t('medicines.delete')),
  },
};
