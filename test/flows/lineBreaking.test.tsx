import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import { createEntry } from '../support/records';

const EXAMPLE = 'Knee team\u00a0· Physiotherapist';

const launchPreview = (fontScale) => launchApp({ url: '/providers', fontScale });

it("uses the line breaking of iOS's own labels", async () => {
  await launchPreview(1);
  expect(screen.getByText(EXAMPLE)).toHaveProp('lineBreakStrategyIOS', 'standard');
});

it('does not hyphenate at 150%, where every word fits a line', async () => {
  await launchPreview(1.5);
  expect(screen.getByText(EXAMPLE)).not.toHaveProp('android_hyphenationFrequency');
});

it("keeps the Japanese words of an entry's row whole at 100%", async () => {
  const records = { entries: [createEntry({ sensations: ['numb'] })] };
  await launchApp({ records, deviceLanguages: ['ja'] });
  expect(screen.getByText(/し\u2060び\u2060れ/)).toBeOnTheScreen();
});

describe('at 300%', () => {
  beforeEach(() => launchPreview(3));

  it('lets Android hyphenate', () => {
    expect(screen.getByLabelText(EXAMPLE)).toHaveProp('android_hyphenationFrequency', 'normal');
  });

  it('draws a long word with soft hyphens, and gives a screen reader the whole word', () => {
    expect(screen.getByLabelText(EXAMPLE)).toHaveTextContent(/Physio\u00adther\u00ada\u00adpist/);
  });
});
