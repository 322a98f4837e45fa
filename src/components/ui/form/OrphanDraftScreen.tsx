import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/hooks/database/useWrite';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { deleteDraft } from '@/lib/drafts/drafts';

import { EmptyState } from '../EmptyState';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollContent } from '../screen/ScrollContent';
import { DeleteButton } from './DeleteButton';

/** For a draft whose record or parent has been deleted, which can only be discarded. */
export function OrphanDraftScreen({ draftId }: { draftId: string }): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const closeScreen = useCloseScreen();

  function discardDraft(): void {
    closeScreen();
    void runWrite((transaction) => deleteDraft(transaction, draftId));
  }

  return (
    <Screen header={<ScreenHeader exit="close" />}>
      <ScrollContent>
        <EmptyState title={t('editor.missingTitle')} message={t('editor.missingMessage')} />
        <DeleteButton
          label={t('drafts.discard')}
          title={t('editor.discardTitle')}
          confirmLabel={t('editor.discard')}
          onConfirm={discardDraft}
        />
      </ScrollContent>
    </Screen>
  );
}
