import { LANGUAGES, STRINGS } from '@content/strings';

import { buildPrivacyPage } from './buildPrivacyPage';

it.each(LANGUAGES)("publishes every paragraph of the app's policy in %s", (language) => {
  const { summary, updated, sections } = STRINGS[language].privacy;
  const texts = Object.values(sections).flatMap(({ title, text }) => [
    title,
    ...text.split('\n\n'),
  ]);
  const page = buildPrivacyPage();

  expect([summary, updated, ...texts].filter((text) => !page.includes(text))).toEqual([]);
});
