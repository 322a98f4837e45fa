import { advanceTime, launchApp, restartApp } from '../support/launchApp';
import { createExercise, PROVIDERS } from '../support/records';
import { getControl, getInput, press, queryControl, typeText } from '../support/user';

function launchWithProviders(url, exerciseFields = {}) {
  const records = { providers: PROVIDERS, exercises: [createExercise(exerciseFields)] };
  return launchApp({ url, isPro: true, records });
}

async function saveProviderName(buttonName, name) {
  await press(buttonName);
  await typeText('Name', name);
  await press('Save');
}

it('creates an institution, a facility in it and a staff member in that', async () => {
  const device = await launchApp({ url: '/providers', isPro: true });
  await saveProviderName('Add institution', 'Clinic');
  await saveProviderName('Add facility: Clinic', 'Gym');
  await saveProviderName('Add staff member: Gym', 'Therapist');

  const { institutions, facilities, staff } = device.file.dumpTables();
  expect(facilities).toMatchObject([{ name: 'Gym', institution_id: institutions[0].id }]);
  expect(staff).toMatchObject([{ name: 'Therapist', facility_id: facilities[0].id }]);
});

it('keeps what an institution contains when it is renamed', async () => {
  await launchWithProviders('/providers');
  await saveProviderName('City hospital', 'Town hospital');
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

describe('renaming a linked staff member', () => {
  const LINKED = { staffId: 'staff', taughtByText: 'My therapist' };

  async function renameFromPicker() {
    await press('Staff: My therapist');
    await press('Manage providers');
    await saveProviderName(/^My therapist/, 'New therapist');
    await press('Back');
  }

  it("updates the exercise's text and its search text", async () => {
    const device = await launchWithProviders('/providers', LINKED);
    await saveProviderName(/^My therapist/, 'New therapist');
    const [exercise] = device.file.listRows('exercises');
    expect(exercise.taught_by_text).toBe('New therapist');
    expect(exercise.search_text).toContain('new therapist');
  });

  it('leaves an unlinked exercise with the same text', async () => {
    const device = await launchWithProviders('/providers', { taughtByText: 'My therapist' });
    await saveProviderName(/^My therapist/, 'New therapist');
    expect(device.file.listRows('exercises')).toMatchObject([{ taught_by_text: 'My therapist' }]);
  });

  it('shows the new name in an open exercise editor', async () => {
    await launchWithProviders('/exercise/edit?id=exercise', LINKED);
    await renameFromPicker();
    expect(getInput('Taught by')).toHaveDisplayValue('New therapist');
  });

  it('saves the new name for a member who was picked before the rename', async () => {
    const device = await launchWithProviders('/exercise/edit?id=exercise');
    await press('Choose from your staff');
    await press(/^My therapist/, 'radio');
    await renameFromPicker();
    await press('Save');
    expect(device.file.listRows('exercises')).toMatchObject([{ taught_by_text: 'New therapist' }]);
  });
});

describe('adding a staff member to an institution without a facility', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({
      url: '/providers',
      isPro: true,
      records: { providers: PROVIDERS.slice(0, 1) },
    });
    await press('Add staff member: City hospital');
    await typeText('Name', 'New therapist');
  });

  it('creates the facility', async () => {
    await press('Save');
    const { facilities, staff } = device.file.dumpTables();
    expect(facilities).toMatchObject([{ name: 'Main facility', institution_id: 'institution' }]);
    expect(staff).toMatchObject([{ name: 'New therapist', facility_id: facilities[0].id }]);
  });

  it('is still a staff member when continued from its draft', async () => {
    await advanceTime(1000);
    await restartApp(device);
    await press(/New therapist/);
    await press('Save');
    expect(device.file.listRows('staff')).toMatchObject([{ name: 'New therapist' }]);
  });
});

describe("a free user's staff picker", () => {
  beforeEach(async () => {
    await launchApp({ url: '/exercise/edit' });
    await press('Choose from your staff (Pro)');
  });

  it('opens once Pro is bought', async () => {
    await press('Buy Pro for ¥980');
    await press('Continue');
    expect(getControl('Manage providers')).toBeOnTheScreen();
  });

  it('stays closed when the paywall is closed', async () => {
    await press('Close');
    expect(queryControl('Manage providers')).toBeNull();
  });
});
