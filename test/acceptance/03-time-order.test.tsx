import { launchApp } from '../support/launchApp';
import { listControlLabels, logPain } from '../support/user';

it('lists three entries of one day in time order', async () => {
  await launchApp();
  await logPain(5, [12, 30]);
  await logPain(8);
  await logPain(2, [7, 5]);

  expect(listControlLabels(/^Pain \d+ out of 10/)).toEqual([
    'Pain 2 out of 10, 7:05',
    'Pain 5 out of 10, 12:30',
    'Pain 8 out of 10, 17:40',
  ]);
});
