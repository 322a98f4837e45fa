import { type Language, LANGUAGES, STRINGS } from '@content/strings';
import { PRIVACY_SECTIONS } from '@content/strings/privacy';

import { createRawMarkup, type Markup, markup } from '@/lib/pdf/markup';
import { lightColors } from '@/theme/colors';

const STYLES = `
  body { max-width: 40rem; margin: auto; padding: 1.5rem; font: 1.125rem/1.7 system-ui, sans-serif;
    color: ${lightColors.text}; background: ${lightColors.background}; }
  a { margin-right: 1.5rem; color: ${lightColors.primary}; }
  h1 { font-size: 1.75rem; line-height: 1.3; }
  h2 { margin-top: 2rem; font-size: 1.25rem; }
  article + article { margin-top: 3rem; border-top: 1px solid ${lightColors.border}; }`;

function renderPolicy(language: Language): Markup {
  const { common, privacy } = STRINGS[language];
  const sections = PRIVACY_SECTIONS.map((name) => {
    const { title, text } = privacy.sections[name];
    const paragraphs = text.split('\n\n').map((paragraph) => markup`<p>${paragraph}</p>`);
    return markup`<h2>${title}</h2>${paragraphs}`;
  });
  return markup`<article id="${language}" lang="${language}">
    <h1>${common.appName} · ${privacy.title}</h1>
    <p>${privacy.updated}</p>
    <p><strong>${privacy.summary}</strong></p>
    ${sections}
  </article>`;
}

function renderLink(language: Language): Markup {
  const name = STRINGS[language].settings.languages[language];
  return markup`<a href="#${language}" lang="${language}">${name}</a>`;
}

/** Returns the app's privacy policy in both languages, as a page that loads nothing else. */
export function buildPrivacyPage(): string {
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${STRINGS.en.common.appName} · ${STRINGS.en.privacy.title}</title>
  <style>${createRawMarkup(STYLES)}</style>
</head>
<body><nav>${LANGUAGES.map(renderLink)}</nav><main>${LANGUAGES.map(renderPolicy)}</main></body>
</html>
`.source;
}
