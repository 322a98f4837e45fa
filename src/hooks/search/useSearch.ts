import { LANGUAGES } from '@content/strings';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { buildOptionCatalog } from '@/lib/search/optionCatalog';
import { type SearchGroup, searchRecords } from '@/lib/search/searchRecords';
import type { SearchType } from '@/lib/search/searchSources';
import { listHighlightWords, parseSearchTerms } from '@/lib/search/searchTerms';

import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { usePainOptions } from '../pain/usePainOptions';

/** Skips the searches for the intermediate states of fast typing. */
const TYPING_DELAY_MS = 100;
/** Short, so that every group is within reach. */
const FIRST_PAGE_SIZE = 5;
const NEXT_PAGE_SIZE = 25;

interface Search {
  result: UseQueryResult<{ groups: SearchGroup[]; highlightWords: string[] }>;
  showMore: (type: SearchType) => void;
}

export function useSearch(input: string): Search {
  const { t, i18n } = useTranslation();
  const [request, setRequest] = useState({ input, extraPages: [] as SearchType[] });
  const { language } = useLocale();
  const options = usePainOptions();
  const translators = LANGUAGES.map((other) => i18n.getFixedT(other));
  const catalog = buildOptionCatalog(t, translators, options);

  useEffect(() => {
    const timer = setTimeout(() => setRequest({ input, extraPages: [] }), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [input]);

  const result = useDatabaseQuery(
    {
      key: ['search', language, options, request],
      read: async (reader) => {
        const terms = parseSearchTerms(request.input, catalog);
        const getLimit = (type: SearchType): number =>
          FIRST_PAGE_SIZE +
          NEXT_PAGE_SIZE * request.extraPages.filter((page) => page === type).length;
        const groups = await searchRecords(reader, { t, language, options, terms, getLimit });
        return { groups, highlightWords: listHighlightWords(terms) };
      },
    },
    { placeholderData: keepPreviousData },
  );

  return {
    result,
    showMore: (type) => setRequest({ ...request, extraPages: [...request.extraPages, type] }),
  };
}
