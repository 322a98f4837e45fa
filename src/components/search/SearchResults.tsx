import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { useSearch } from '@/hooks/search/useSearch';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { SearchGroup } from '@/lib/search/searchRecords';
import type { SearchHit, SearchType } from '@/lib/search/searchSources';
import { guardLastTouch } from '@/stores/touchGuardStore';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { ListContent } from '../ui/screen/ListContent';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { SectionHeading } from '../ui/SectionHeading';
import { SearchHitListItem } from './SearchHitListItem';

type ListItem = { id: string; type: SearchType } & (
  { kind: 'heading'; totalCount: number } | { kind: 'more' } | { kind: 'hit'; hit: SearchHit }
);

function toListItems({ type, hits, totalCount }: SearchGroup): ListItem[] {
  return [
    { id: `${type}:heading`, type, kind: 'heading', totalCount },
    ...hits.map((hit): ListItem => ({ id: `${type}:${hit.id}`, type, kind: 'hit', hit })),
    ...(totalCount > hits.length ? [{ id: `${type}:more`, type, kind: 'more' } as const] : []),
  ];
}

export function SearchResults({ input }: { input: string }): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useLocale();
  const { result, showMore } = useSearch(input);
  const { groups = [], highlightWords = [] } = result.isSuccess ? result.data : {};
  const state = highlightWords.length === 0 ? 'initial' : 'empty';
  useAnnouncement(state === 'empty' && groups.length === 0 ? t('search.emptyTitle') : undefined);

  if (groups.length === 0) {
    return (
      <ScrollContent>
        <QueryFallback result={result} />
        {result.isSuccess && (
          <EmptyState
            icon={state === 'initial' ? 'search-outline' : undefined}
            title={t(`search.${state}Title`)}
            message={t(`search.${state}Message`)}
          />
        )}
      </ScrollContent>
    );
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    const group = t(`search.groups.${item.type}`);
    if (item.kind === 'hit') {
      return <SearchHitListItem type={item.type} hit={item.hit} words={highlightWords} />;
    }
    if (item.kind === 'heading') {
      return (
        <SectionHeading
          title={t('search.groupWithCount', {
            group,
            total: formatInteger(item.totalCount),
          })}
        />
      );
    }
    return (
      <Button
        variant="text"
        label={t('search.showMore')}
        aria-label={t('common.labelled', { label: t('search.showMore'), value: group })}
        onPress={() => {
          guardLastTouch();
          showMore(item.type);
        }}
      />
    );
  }

  return (
    <ListContent
      // A new search starts at the top of the list.
      key={highlightWords.join(' ')}
      data={groups.flatMap(toListItems)}
      keyboardDismissMode="on-drag"
      getItemType={(item) => item.kind}
      renderItem={renderItem}
    />
  );
}
