import { type Language, LANGUAGES } from '@content/strings';
import type { Day } from 'date-fns';
import { type Locale as DeviceLocale, useCalendars, useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, type ReactNode, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { createFormatter, type Formatter } from '@/lib/time/createFormatter';
import { useSettingsStore } from '@/stores/settingsStore';

interface LocaleSettings extends Formatter {
  language: Language;
  weekStartsOn: Day;
  regionCode: string | null;
}

const LocaleContext = createContext<LocaleSettings | null>(null);

/** Returns the first of the device's preferred languages that the app supports, or English. */
function findSupportedLanguage(locales: DeviceLocale[]): Language {
  const supported = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supported[0] ?? 'en';
}

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useSettingsStore((settings) => settings.language);
  const locales = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  const language = preference === 'system' ? findSupportedLanguage(locales) : preference;
  const { regionCode } = locales[0];

  const i18n = useMemo(() => createI18n(language), [language]);
  const settings = useMemo(
    () => ({
      ...createFormatter(i18n.t, language, uses24hourClock ?? language === 'ja'),
      language,
      regionCode,
      // expo-localization numbers Sunday as 1, and date-fns as 0.
      weekStartsOn: (firstWeekday === null ? 1 : firstWeekday - 1) as Day,
    }),
    [i18n, language, regionCode, uses24hourClock, firstWeekday],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={settings}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): LocaleSettings {
  const settings = useContext(LocaleContext);
  if (!settings) throw new Error('useLocale requires a LocaleProvider ancestor');
  return settings;
}
