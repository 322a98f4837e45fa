import { LONG_TEXT, TYPICAL } from './samples';

function typeQuestion({ t, typeText }) {
  return typeText(t('questions.text'), t('pro.examples.questions.second'));
}

export const QUESTION_SCENES = {
  'questions-empty': { href: '/questions' },
  'questions-open': { sample: TYPICAL, href: '/questions' },
  'questions-asked': {
    sample: LONG_TEXT,
    href: '/questions',
    act: ({ press, t }) => press(t('questions.asked'), 'radio'),
  },
  'questions-error': {
    faults: { database: 'failReads' },
    href: '/questions',
    // Today may have read the open questions already.
    act: ({ press, t }) => press(t('questions.asked'), 'radio'),
  },
  'questions-reading': { sample: TYPICAL, href: '/questions/read' },
  'question-new': { href: '/questions/edit', act: typeQuestion },
  'question-edit': { sample: TYPICAL, isPro: true, href: '/questions/edit?id=question-asked' },
  'question-templates': { sample: TYPICAL, isPro: true, href: '/questions/templates' },
  'question-template-new': { isPro: true, href: '/questions/template', act: typeQuestion },
  'question-template-edit': {
    sample: TYPICAL,
    isPro: true,
    href: '/questions/template?id=template-0',
  },
};
