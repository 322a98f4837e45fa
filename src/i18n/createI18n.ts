// Hermes has no Intl.PluralRules, which i18next selects plural keys with.
import 'intl-pluralrules';

import { type Language, STRINGS, type Strings } from '@content/strings';
import { createInstance, type i18n } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

/** Returns an initialized instance. Its `getFixedT` also translates into the other language. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { en: { translation: STRINGS.en }, ja: { translation: STRINGS.ja } },
    // React Native shows text literally, and the PDF builder escapes whatever it is given.
    interpolation: { escapeValue: false },
  });
  return instance;
}
