import { useMemo } from 'react';

import { useLocale } from '@/context/LocaleProvider';
import { listCustomOptions } from '@/lib/pain/customOptions';
import { listPainOptions, type PainOption } from '@/lib/pain/painOptions';

import { useDatabaseQuery } from '../database/useDatabaseQuery';

/** Returns every option in the UI language. The custom ones are absent until they have been read. */
export function usePainOptions(): PainOption[] {
  const { language } = useLocale();
  const { data } = useDatabaseQuery(['customOptions'], listCustomOptions);
  return useMemo(() => listPainOptions(language, data ?? []), [language, data]);
}
