import { launchApp } from '../support/launchApp';
import { createExercise, PROVIDERS } from '../support/records';
import { getControl, getInput, press, typeText } from '../support/user';

function launchWithProviders(url, exerciseFields = {}) {
  const records = { providers: PROVIDERS, exercises: [createExercise(exerciseFields)] };
  return launchApp({ url, isPro: true, records });
}

async function addProvider(buttonName, name) {
  await press(buttonName);
  await typeText('Name', name);
  await press('Save');
}

it('creates an institution, a facility in it and a staff member in that', async () => {
  const device = await launchApp({ url: '/providers', isPro: true });
  await addProvider('Add institution', 'Clinic');
  await addProvider('Add facility: Clinic', 'Gym');
  await addProvider('Add staff member: Gym', 'Therapist');

  const { institutions, facilities, staff } = device.file.dumpTables();
  expect(facilities).toMatchObject([{ name: 'Gym', institution_id: institutions[0].id }]);
  expect(staff).toMatchObject([{ name: 'Therapist', facility_id: facilities[0].id }]);
});

it('keeps what an institution contains when it is renamed', async () => {
  await launchWithProviders('/providers');
  await addProvider('City hospital', 'Town hospital');
  expect(getControl('Town hospital')).toBeOnTheScreen();
  expect(getControl('My therapist, Physiotherapy')).toBeOnTheScreen();
});

it('fills "Taught by" when a staff member is picked', async () => {
  const device = await launchWithProviders('/exercise/edit?id=exercise');
  await press('Choose from your staff');
  await press(/^My therapist/, 'radio');
  expect(getInput('Taught by')).toHaveDisplayValue('My therapist');

  await press('Save');
  expect(device.file.listRows('exercises')).toMatchObject([{ staff_id: 'staff' }]);
});

it('clears staffId when another name is typed', async () => {
  const device = await launchWithProviders('/exercise/edit?id=exercise', { staffId: 'staff' });
  await typeText('Taught by', 'The nurse');
  await press('Save');
  expect(device.file.listRows('exercises')).toMatchObject([{ staff_id: null }]);
});

it.each([
  ['institution', 'Delete institution'],
  ['facility', 'Delete facility'],
  ['staff', 'Delete staff member'],
])('clears staffId and keeps taughtByText when the %s is deleted', async (id, buttonName) => {
  const exerciseFields = { staffId: 'staff', taughtByText: 'My therapist' };
  const device = await launchWithProviders(`/providers/edit?id=${id}`, exerciseFields);
  await press(buttonName);
  await press('Delete');

  expect(device.file.listRows('staff')).toEqual([]);
  expect(device.file.listRows('exercises')).toMatchObject([
    { staff_id: null, taught_by_text: 'My therapist' },
  ]);
});

it('saves an exercise whose staff member was deleted while its editor was open', async () => {
  const device = await launchWithProviders('/exercise/edit?id=exercise', { staffId: 'staff' });
  await typeText('Name', 'Renamed');
  await press('Staff: My therapist');
  await press('Manage providers');
  await press(/^My therapist/);
  await press('Delete staff member');
  await press('Delete');
  await press('Back');
  await press('Save');

  expect(device.file.listRows('exercises')).toMatchObject([{ name: 'Renamed', staff_id: null }]);
});
