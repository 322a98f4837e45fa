import { openDatabase } from '../../../test/support/openDatabase';
import { listQueryPlanSteps } from '../../../test/support/queryPlan';
import { createDose, createMedicine, createTime, NOW, TODAY } from '../../../test/support/records';
import {
  buildDose,
  countDoses,
  getDose,
  listDoses,
  listLatestDoses,
  listMedicineDoses,
} from './doses';
import { deleteMedicine, getMedicine, saveMedicine } from './medicines';

const RANGE = { startDate: '2027-01-09', endDate: TODAY };
const records = {
  medicines: [createMedicine(), createMedicine({ id: 'patch' }), createMedicine({ id: 'unused' })],
  doses: [
    createDose({ id: 'evening', takenAt: createTime('17:00') }),
    createDose({ id: 'morning', takenAt: createTime('08:00') }),
    createDose({ id: 'earlier', takenAt: createTime('23:59', '2027-01-08') }),
    createDose({ id: 'patch', medicineId: 'patch', takenAt: createTime('00:00', '2027-01-09') }),
  ],
};

const listIds = (doses) => doses.map(({ id }) => id);

it('stores every field of a medicine', async () => {
  const medicine = createMedicine({ amount: '60 mg', note: 'After food', archived: true });
  const database = await openDatabase({ medicines: [medicine] });
  expect(await getMedicine(database, medicine.id)).toEqual(medicine);
});

it('lists the doses of a range, oldest first', async () => {
  const doses = await listDoses(await openDatabase(records), RANGE);
  expect(listIds(doses)).toEqual(['patch', 'morning', 'evening']);
});

it('lists the doses of one medicine in a range', async () => {
  const doses = await listMedicineDoses(await openDatabase(records), 'medicine', RANGE);
  expect(listIds(doses)).toEqual(['morning', 'evening']);
});

it('counts the doses of one medicine', async () => {
  expect(await countDoses(await openDatabase(records), 'medicine')).toBe(3);
});

it.each([
  [TODAY, ['evening', 'patch']],
  ['2027-01-08', ['earlier']],
])('returns the latest dose of each medicine on or before %s', async (date, expected) => {
  const doses = await listLatestDoses(await openDatabase(records), date);
  expect(listIds(doses).sort()).toEqual(expected);
});

it('finds the latest doses without scanning the doses', async () => {
  const steps = await listQueryPlanSteps(await openDatabase(), (reader) =>
    listLatestDoses(reader, TODAY),
  );
  expect(steps.filter((step) => step.includes('medicine_doses'))).toEqual([
    expect.stringMatching(/^SEARCH .* PRIMARY KEY/),
    expect.stringMatching(/^SEARCH .* medicine_doses_by_medicine/),
  ]);
});

it("keeps a dose's amount when the medicine's amount changes", async () => {
  const medicine = createMedicine({ amount: '60 mg' });
  const database = await openDatabase({
    medicines: [medicine],
    doses: [buildDose(medicine, 'dose', NOW)],
  });
  await database.runTransaction((transaction) =>
    saveMedicine(transaction, { ...medicine, amount: '120 mg' }),
  );
  expect(await getDose(database, 'dose')).toEqual(createDose({ id: 'dose', amount: '60 mg' }));
});

it('deletes the doses of a deleted medicine, and no others', async () => {
  const database = await openDatabase(records);
  await database.runTransaction((transaction) => deleteMedicine(transaction, 'medicine'));
  expect(listIds(await listDoses(database, RANGE))).toEqual(['patch']);
});
