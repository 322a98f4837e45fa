import { LANGUAGES } from '@content/strings';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildOptionCatalog } from '@/lib/search/optionCatalog';
import { type SearchGroup, searchRecords, type SearchType } from '@/lib/search/searchRecords';
import { listHighlightWords, parseSearchTerms } from '@/lib/search/searchTerms';
import type { SqlReader } from '@/services/database';

import { type QueryResult, useQuery } from '../database/useQuery';

/** Skips the searches for the intermediate states of fast typing. */
const TYPING_DELAY_MS = 100;
/** Short, so that every group is within reach. */
const FIRST_PAGE_SIZE = 5;
const NEXT_PAGE_SIZE = 25;

interface Search {
  result: QueryResult<{ groups: SearchGroup[]; highlightWords: string[] }>;
  showMore: (type: SearchType) => void;
}

export function useSearch(input: string): Search {
  const { t, i18n } = useTranslation();
  const [request, setRequest] = useState({ input, extraPages: [] as SearchType[] });
  const catalog = useMemo(
    () =>
      buildOptionCatalog(
        t,
        LANGUAGES.map((language) => i18n.getFixedT(language)),
      ),
    [t, i18n],
  );

  useEffect(() => {
    const timer = setTimeout(() => setRequest({ input, extraPages: [] }), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [input]);

  const query = useCallback(
    async (reader: SqlReader) => {
      const terms = parseSearchTerms(request.input, catalog);
      const getLimit = (type: SearchType): number =>
        FIRST_PAGE_SIZE +
        NEXT_PAGE_SIZE * request.extraPages.filter((page) => page === type).length;
      const groups = await searchRecords(reader, { t, terms, getLimit });
      return { groups, highlightWords: listHighlightWords(terms) };
    },
    [t, catalog, request],
  );

  return {
    result: useQuery(query, { keepsPreviousData: true }),
    showMore: (type) => setRequest({ ...request, extraPages: [...request.extraPages, type] }),
  };
}
