import { readFile } from 'node:fs/promises';

import { PLUM_BRANCH_SVG } from '@content/plumBranch';
import type { Language } from '@content/strings';
import { HELP_STEPS } from '@content/strings/help';
import type { TFunction } from 'i18next';

import { markup, createRawMarkup } from '@/lib/pdf/markup';
import { lightColors as colors } from '@/theme/colors';

const FONT_FILES = {
  en: {
    400: 'open-sans/400Regular/OpenSans_400Regular',
    700: 'open-sans/700Bold/OpenSans_700Bold',
  },
  ja: {
    400: 'biz-udpgothic/400Regular/BIZUDPGothic_400Regular',
    700: 'biz-udpgothic/700Bold/BIZUDPGothic_700Bold',
  },
};

const STYLES = `
  * { box-sizing: border-box; margin: 0 }
  body { font: 14px/1.55 Guide; color: ${colors.text}; -webkit-print-color-adjust: exact }
  header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 16px; border-bottom: 2px solid ${colors.primary} }
  header svg { width: 64px }
  h2 { margin-bottom: 4px; font-size: 17px; color: ${colors.primary} }
  main { display: grid; grid-template-columns: 1fr 1fr; gap: 18px 28px }
  section { break-inside: avoid }
  section > p { min-height: 4.7em }
  img { display: block; height: 356px; margin: 6px auto 0; border: 1px solid ${colors.controlBorder}; border-radius: 14px }
  aside { padding: 18px; border-radius: 14px; background: ${colors.surfaceTinted}; font-size: 13px; break-inside: avoid }
  aside p { margin-bottom: 14px }`;

async function buildFontFaces(language: Language): Promise<string> {
  const rules = Object.entries(FONT_FILES[language]).map(async ([weight, file]) => {
    const data = await readFile(require.resolve(`@expo-google-fonts/${file}.ttf`), 'base64');
    return `@font-face { font-family: Guide; font-weight: ${weight}; src: url(data:font/ttf;base64,${data}) }`;
  });
  return (await Promise.all(rules)).join('\n');
}

/** `illustrations` has one JPEG for each of `HELP_STEPS`. */
export async function buildManualHtml(
  t: TFunction,
  language: Language,
  illustrations: Buffer[],
): Promise<string> {
  const title = `${t('common.appName')} ${t('help.title')}`;
  const steps = HELP_STEPS.map(
    (step, index) => markup`<section>
      <h2>${index + 1}. ${t(`help.steps.${step}.title`)}</h2>
      <p>${t(`help.steps.${step}.text`)}</p>
      <img alt="" src="data:image/jpeg;base64,${illustrations[index]?.toString('base64') ?? null}">
    </section>`,
  );
  const notices = (['medical', 'storage'] as const).map((type) => {
    const sentences = (['first', 'second', 'third'] as const).map((key) =>
      t(`notices.${type}.${key}`),
    );
    return markup`<h2>${t(`notices.${type}.title`)}</h2><p>${sentences.join(' ')}</p>`;
  });

  return markup`<!DOCTYPE html><html lang="${language}">
    <head><title>${title}</title><style>${createRawMarkup((await buildFontFaces(language)) + STYLES)}</style></head>
    <body>
      <header><h1>${title}</h1>${createRawMarkup(PLUM_BRANCH_SVG)}</header>
      <main>${steps}<aside>${notices}</aside></main>
    </body>
  </html>`.source;
}
