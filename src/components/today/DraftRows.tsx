import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '@/context/ColorsProvider';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { describeDraft } from '@/lib/drafts/describeDraft';
import { type Draft, type DraftType } from '@/lib/drafts/drafts';
import { DRAFTS_QUERY } from '@/lib/queries/sharedQueries';
import { useIsPro } from '@/stores/settingsStore';

import { DividedList } from '../ui/DividedList';
import { ListRow } from '../ui/ListRow';
import { SectionError } from '../ui/SectionError';
import { Surface } from '../ui/Surface';

const EDITOR_PATHNAMES = {
  pain: '/pain',
  summary: '/summary',
  exercise: '/exercise/edit',
  completion: '/exercise/completion',
  medicine: '/medicine/edit',
  dose: '/medicine/dose',
  question: '/questions/edit',
  template: '/questions/template',
  provider: '/providers/edit',
} as const satisfies Record<DraftType, Href>;

/** Like their records, these are hidden and kept while Pro is locked. */
const PRO_TYPES: DraftType[] = ['template', 'provider'];

function openDraft({ id, type, recordId, parentId }: Draft): void {
  const recordParam = type === 'summary' ? 'date' : 'id';
  const params = {
    draftId: id,
    ...(recordId && { [recordParam]: recordId }),
    ...(parentId && { parentId }),
  };
  router.navigate({ pathname: EDITOR_PATHNAMES[type], params });
}

/** Every unfinished record, whichever day is shown. */
export function DraftRows(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const labels = useDateLabels();
  const isPro = useIsPro();
  const result = useDatabaseQuery(DRAFTS_QUERY);
  const drafts = result.data?.filter(({ type }) => isPro || !PRO_TYPES.includes(type)) ?? [];

  if (result.isError)
    return <SectionError title={t('drafts.title')} onRetry={() => void result.refetch()} />;
  if (drafts.length === 0) return null;
  return (
    <Surface isList style={{ backgroundColor: colors.secondaryTinted }}>
      <DividedList>
        {drafts.map((draft) => (
          <ListRow
            key={draft.id}
            icon="create-outline"
            iconColor="secondary"
            title={t(`drafts.titles.${draft.type}`)}
            subtitle={describeDraft(t, labels, draft)}
            subtitleLineCount={3}
            onPress={() => openDraft(draft)}
          />
        ))}
      </DividedList>
    </Surface>
  );
}
