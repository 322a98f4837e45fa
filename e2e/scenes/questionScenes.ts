import { LONG_TEXT, TYPICAL } from './samples';

export const QUESTION_SCENES = {
  'questions-empty': { href: '/questions' },
  'questions-open': { sample: TYPICAL, href: '/questions' },
  'questions-asked': {
    sample: LONG_TEXT,
    href: '/questions',
    act: ({ press, t }) => press(t('questions.asked'), 'radio'),
  },
  'questions-error': { faults: { database: 'failReads' }, href: '/questions' },
  'questions-reading': { sample: TYPICAL, href: '/questions/read' },
  'question-new': { href: '/questions/edit' },
  'question-edit': { sample: TYPICAL, isPro: true, href: '/questions/edit?id=question-asked' },
  'question-templates': { sample: TYPICAL, isPro: true, href: '/questions/templates' },
  'question-template-edit': {
    sample: TYPICAL,
    isPro: true,
    href: '/questions/template?id=template-0',
  },
};
