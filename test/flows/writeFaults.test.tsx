import {
  createCompletion,
  createDose,
  createEntry,
  createExercise,
  createMedicine,
  createQuestion,
  createSummary,
  createTemplate,
  PROVIDERS,
} from '../support/records';
import { chooseScore, moveSummaryToPreviousDay, press, typeText } from '../support/user';
import { defineAction, defineDelete, defineSave, testWriteFaults } from '../support/writeFaults';

const records = {
  entries: [createEntry({ id: 'entry' })],
  summaries: [createSummary({ fatigue: 4 })],
  providers: PROVIDERS,
  exercises: [createExercise({ photoCount: 2 })],
  completions: [createCompletion({ id: 'completion' })],
  medicines: [createMedicine(), createMedicine({ id: 'archived', archived: true })],
  doses: [createDose({ id: 'dose' })],
  questions: [createQuestion({ id: 'question' })],
  templates: [createTemplate()],
};

testWriteFaults(records, [
  defineSave('/pain', () => chooseScore(7), 'Save pain 7'),
  defineSave('/pain?id=entry', () => chooseScore(7), 'Save pain 7'),
  defineSave('/summary?date=2027-01-10', () => typeText('Fatigue', '9')),
  defineSave('/summary?date=2027-01-10', moveSummaryToPreviousDay, 'Save for Jan 9'),
  defineSave('/exercise/edit?id=exercise', async () => {
    await press('Remove photo 1');
    await press('Take photo');
  }),
  defineSave('/exercise/completion?id=completion', () => typeText('Note', 'Changed')),
  defineSave('/questions/edit?id=question', () => press('Also keep as a favourite', 'switch')),
  defineSave('/questions/template?id=template', () => typeText('Your question', 'Changed')),
  defineSave('/providers/edit?id=staff', () => typeText('Name', 'Changed')),
  defineDelete('/pain?id=entry', 'Delete entry'),
  defineDelete('/summary?date=2027-01-10', 'Delete summary'),
  defineDelete('/exercise/edit?id=exercise', 'Delete exercise'),
  defineDelete('/exercise/completion?id=completion', 'Delete record'),
  defineDelete('/questions/edit?id=question', 'Delete question'),
  defineDelete('/questions/template?id=template', 'Delete question'),
  defineDelete('/providers/edit?id=institution', 'Delete institution'),
  defineAction('/', ['Mark done: Heel raises']),
  defineAction('/', ['Undo'], () => press('Mark done: Heel raises')),
  defineSave('/medicine/edit?id=medicine', () => typeText('Name', 'Changed')),
  defineSave('/medicine/dose?id=dose', () => typeText('Note', 'Changed')),
  defineDelete('/medicine/edit?id=medicine', 'Delete medicine'),
  defineDelete('/medicine/dose?id=dose', 'Delete record'),
  defineAction('/', ['Record a dose: Loxoprofen']),
  defineAction('/medicine?id=archived', ['Restore']),
  defineAction('/questions', ['Asked: Can I swim?', 'checkbox']),
  defineAction('/questions/templates', ['Write it down?']),
  defineAction('/questions/templates', ['Favourite: Write it down?', 'checkbox']),
]);
