import { useMemo } from 'react';

import { useLocale } from '@/context/LocaleProvider';
import { listPainOptions, type PainOption } from '@/lib/pain/painOptions';

/** Returns the sensations, contexts and factors in the UI language. */
export function usePainOptions(): PainOption[] {
  const { language } = useLocale();
  return useMemo(() => listPainOptions(language), [language]);
}
