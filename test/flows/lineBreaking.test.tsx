import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';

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

describe('at 300%', () => {
  beforeEach(() => launchPreview(3));

  it('lets Android hyphenate', () => {
    expect(screen.getByLabelText(EXAMPLE)).toHaveProp('android_hyphenationFrequency', 'normal');
  });

  it('draws a long word with soft hyphens, and gives a screen reader the whole word', () => {
    expect(screen.getByLabelText(EXAMPLE)).toHaveTextContent(/Physio\u00adther\u00ada\u00adpist/);
  });
});
