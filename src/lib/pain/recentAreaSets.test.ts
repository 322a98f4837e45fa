import { openDatabase } from '../../../test/support/openDatabase';
import { listQueryPlanSteps } from '../../../test/support/queryPlan';
import { createEntry, createTime } from '../../../test/support/records';
import { listRecentAreaSets } from './recentAreaSets';

const [LEFT, RIGHT, FACE] = ['front_knee_left', 'front_knee_right', 'front_face'];

/** `fieldsByAge` starts with the latest entry, which is stored first. */
async function listSetsOf(...fieldsByAge) {
  const entries = fieldsByAge.map((fields, index) =>
    createEntry({ ...fields, occurredAt: createTime(`${20 - index}:00`) }),
  );
  return listRecentAreaSets(await openDatabase({ entries }));
}

it('returns the three latest distinct sets', async () => {
  const areaLists = [[LEFT], [LEFT], [LEFT, RIGHT], [FACE], [RIGHT]];
  const sets = await listSetsOf(...areaLists.map((bodyAreas) => ({ bodyAreas })));
  expect(sets.map(({ bodyAreas }) => bodyAreas)).toEqual([[LEFT], [LEFT, RIGHT], [FACE]]);
});

it('merges the same areas in another order, with the latest sensations', async () => {
  const latest = { bodyAreas: [RIGHT, LEFT], sensations: ['burning'] };
  expect(await listSetsOf(latest, { bodyAreas: [LEFT, RIGHT], sensations: ['numb'] })).toEqual([
    latest,
  ]);
});

it('skips an entry without areas', async () => {
  expect(await listSetsOf({ sensations: ['numb'] }, {})).toEqual([]);
});

it('reads the entries in index order, without sorting the diary', async () => {
  expect(await listQueryPlanSteps(await openDatabase(), listRecentAreaSets)).toEqual([
    'SCAN pain_entries USING INDEX pain_entries_with_details',
  ]);
});
