import { createExercise, createQuestion, createTemplate, PROVIDERS } from '../support/records';
import { press, typeText } from '../support/user';
import { defineSave, testWriteFaults } from '../support/writeFaults';

const records = {
  providers: [...PROVIDERS, { ...PROVIDERS[0], id: 'clinic', name: 'Clinic' }],
  exercises: [createExercise({ staffId: 'staff', taughtByText: 'My therapist' })],
  questions: [createQuestion({ id: 'question', text: 'Write it down?' })],
  templates: [createTemplate()],
};

testWriteFaults(records, [
  defineSave('/providers/edit?id=staff', () => typeText('Name', 'New therapist')),
  defineSave('/providers/edit?parentId=clinic&type=staff', () => typeText('Name', 'New therapist')),
  defineSave('/questions/template', () => typeText('Your question', 'Can I drive?')),
  defineSave('/questions/template?id=template', () =>
    typeText('Your question', 'What options do I have?'),
  ),
  defineSave('/questions/edit?id=question', () => press('Also keep as a favourite', 'switch')),
]);
