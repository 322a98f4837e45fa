import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Editor } from '@/hooks/editor/useEditor';
import { openDialog } from '@/stores/dialogStore';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmationDialog } from '../dialog/ConfirmationDialog';
import { ErrorText } from '../ErrorText';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { FormScrollView } from './FormScrollView';

interface EditorScreenProps<Values extends FieldValues> extends PropsWithChildren {
  editor: Editor<Values>;
  title: string;
  saveLabel?: string;
  /** True while a change, such as a photo, is still on its way into the form. */
  hasPendingChange?: boolean;
}

/** The frame of every editor: discard prompt, draft notice, failure message and Save. */
export function EditorScreen<Values extends FieldValues>({
  editor,
  title,
  saveLabel,
  hasPendingChange = false,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const isClosed = editor.status === 'closed';

  usePreventRemove((editor.hasChanges || hasPendingChange) && !isClosed, () =>
    openDialog(
      <ConfirmationDialog
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
        confirmLabel={t('editor.discard')}
        cancelLabel={t('editor.keepEditing')}
        onConfirm={editor.discardChanges}
      />,
    ),
  );

  // Navigation has to wait for the render in which usePreventRemove is switched off.
  const navigation = useNavigation();
  useEffect(() => {
    if (isClosed) navigation.goBack();
  }, [isClosed, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={title} exit="close" />}
      footer={
        <>
          {editor.status === 'saveFailed' && <ErrorText message={t('editor.saveFailed')} />}
          {editor.status === 'deleteFailed' && <ErrorText message={t('errors.actionFailed')} />}
          <Button
            label={saveLabel ?? t('common.save')}
            isBusy={editor.isBusy}
            disabled={hasPendingChange}
            onPress={editor.saveRecord}
          />
        </>
      }
    >
      {/* The key remounts the uncontrolled text inputs when a restored draft is reset. */}
      <FormScrollView key={String(editor.isDraftRestored)}>
        {editor.isDraftRestored && (
          <Banner
            type="status"
            message={t('editor.draftRestored')}
            action={{ label: t('editor.startOver'), onPress: editor.resetForm }}
          />
        )}
        {children}
      </FormScrollView>
    </Screen>
  );
}
