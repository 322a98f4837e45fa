import { advanceTime, launchApp } from '../support/launchApp';
import { createExercise } from '../support/records';
import { getSliderValue, openTab, press } from '../support/user';

it('shows two completions of one day in the Report', async () => {
  await launchApp({ records: { exercises: [createExercise()] } });
  await press(/^Mark done: Heel raises/);
  await advanceTime(1000);
  await press('Mark done: Heel raises');
  await openTab('Report');
  await press('By day', 'radio');

  expect(getSliderValue('Heel raises')).toBe('Sunday, January 10, 2 times');
});
