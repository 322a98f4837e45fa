import { openDatabase } from '../../../test/support/openDatabase';
import { getProfile, saveProfile } from './profile';

it('is blank in a new diary', async () => {
  expect(await getProfile(await openDatabase())).toEqual({ name: null, about: null });
});

it('replaces the saved profile', async () => {
  const database = await openDatabase({ profile: { name: 'Sample diary', about: 'Born in 1958' } });
  const profile = { name: null, about: 'Knee operation in May' };
  await database.runTransaction((transaction) => saveProfile(transaction, profile));
  expect(await getProfile(database)).toEqual(profile);
});
