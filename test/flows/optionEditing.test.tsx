import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import { createCustomOption, createEntry } from '../support/records';
import {
  chooseScore,
  getControl,
  getInput,
  press,
  pressTwice,
  queryControl,
  typeText,
} from '../support/user';
import { defineAction, defineSave, testWriteFaults } from '../support/writeFaults';

const records = {
  customOptions: [createCustomOption()],
  entries: [createEntry({ factors: ['custom_option'] })],
};

async function typeNewOption(label) {
  await press('Add: Anything else you noticed?');
  await typeText('Your word', label);
}

async function typeNewName(label) {
  await press('Brain fog, Edit');
  await typeText('Your word', label);
}

describe('Add', () => {
  it('selects the new option, which the entry then has', async () => {
    await launchApp({ url: '/pain' });
    await chooseScore(4);
    await press('Cold', 'checkbox');
    await typeNewOption(' Brain  fog ');
    await press('Add');
    expect(getControl('Brain fog', 'checkbox')).toBeChecked();

    await press('Save pain 4');
    expect(getControl('Pain 4 out of 10, 17:40, Cold · Brain fog')).toBeOnTheScreen();
  });

  it.each([
    ['BRAIN FOG', 'Brain fog'],
    ['天気', 'Weather'],
  ])('selects the existing option for %p', async (input, label) => {
    const device = await launchApp({ url: '/pain', records });
    await typeNewOption(input);
    await press('Add');

    expect(getControl(label, 'checkbox')).toBeChecked();
    expect(device.file.listRows('custom_options')).toHaveLength(1);
  });

  it('leaves a selected option selected', async () => {
    await launchApp({ url: '/pain' });
    await press('Cold', 'checkbox');
    await typeNewOption('cold');
    await pressTwice('Add');
    expect(getControl('Cold', 'checkbox')).toBeChecked();
  });

  it.each([
    ['an invisible label', '\u200B', /Enter a word/],
    ['41 characters', 'あ'.repeat(41), /The limit is 40 characters/],
  ])('refuses %s, and keeps the text', async (_, input, message) => {
    const device = await launchApp({ url: '/pain' });
    await typeNewOption(input);
    await press('Add');

    expect(getControl(message, 'alert')).toBeOnTheScreen();
    expect(getInput('Your word')).toHaveDisplayValue(input);
    expect(device.file.listRows('custom_options')).toEqual([]);
  });

  it('says when the group is full', async () => {
    const customOptions = Array.from({ length: 30 }, (_, index) =>
      createCustomOption({ id: `option-${index}`, label: `Word ${index}` }),
    );
    await launchApp({ url: '/pain', records: { customOptions } });
    await typeNewOption('One more');
    await press('Add');
    expect(getControl(/already has 30 words/, 'alert')).toBeOnTheScreen();
  });
});

describe('Your own words', () => {
  it('says how to add one when there is none', async () => {
    await launchApp({ url: '/options' });
    expect(screen.getByText('No words of your own yet')).toBeOnTheScreen();
  });

  it('renames an option in past entries', async () => {
    await launchApp({ url: '/options', records });
    await typeNewName('Foggy');
    await press('Save');
    await press('Back');
    expect(getControl('Pain 5 out of 10, 8:00, Foggy')).toBeOnTheScreen();
  });

  it('refuses the name of another option', async () => {
    await launchApp({ url: '/options', records });
    await typeNewName('weather');
    await press('Save');
    expect(getControl(/has that word already/, 'alert')).toBeOnTheScreen();
  });

  it('removes an option, which past entries keep', async () => {
    await launchApp({ url: '/options', records });
    await press('Brain fog, Edit');
    await press('Remove from the choices');
    expect(queryControl('Brain fog, Edit')).toBeNull();

    await press('Back');
    expect(getControl('Pain 5 out of 10, 8:00, Brain fog')).toBeOnTheScreen();
  });

  it('restores a removed option with Undo', async () => {
    await launchApp({ url: '/options', records });
    await press('Brain fog, Edit');
    await press('Remove from the choices');
    await press('Undo');
    expect(getControl('Brain fog, Edit')).toBeOnTheScreen();
  });
});

testWriteFaults(records, [
  defineSave('/pain', () => typeNewOption('Humid'), 'Add'),
  defineSave('/options', () => typeNewName('Foggy')),
  defineAction('/options', ['Remove from the choices'], () => press('Brain fog, Edit')),
]);
