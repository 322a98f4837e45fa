import { useMemo } from 'react';

import { useLocale } from '@/context/LocaleProvider';
import { listPainOptions, type PainOption } from '@/lib/pain/painOptions';
import { CUSTOM_OPTIONS_QUERY } from '@/lib/queries/sharedQueries';

import { useDatabaseQuery } from '../database/useDatabaseQuery';

/** Returns every option in the UI language. The custom ones are absent until they have been read. */
export function usePainOptions(): PainOption[] {
  const { language } = useLocale();
  const { data } = useDatabaseQuery(CUSTOM_OPTIONS_QUERY);
  return useMemo(() => listPainOptions(language, data ?? []), [language, data]);
}
