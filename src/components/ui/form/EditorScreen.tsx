import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Editor } from '@/hooks/editor/useEditor';
import { openDialog } from '@/stores/dialogStore';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmationDialog } from '../dialog/ConfirmationDialog';
import { DialogButton } from '../dialog/DialogButton';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { DismissibleBanner } from '../DismissibleBanner';
import { FormScrollView } from './FormScrollView';

interface EditorScreenProps<Values extends FieldValues> extends PropsWithChildren {
  editor: Editor<Values>;
  title: string;
  /** Makes the title a button with this line under it. */
  subtitle?: ComponentProps<typeof ScreenHeader>['subtitle'];
  saveLabel?: string;
  /** True while a change, such as a photo, is still on its way into the form. */
  hasPendingChange?: boolean;
}

/** The frame of every editor: discard prompt, draft notice, failure message and Save. */
export function EditorScreen<Values extends FieldValues>({
  editor,
  title,
  subtitle,
  saveLabel,
  hasPendingChange = false,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { closing, errorCode, isBusy } = editor;
  const [footerHeight, setFooterHeight] = useState(0);

  function confirmDiscard(): void {
    openDialog(
      <ConfirmationDialog
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
        confirmLabel={t('editor.discard')}
        cancelLabel={t('editor.keepEditing')}
        onConfirm={editor.discardChanges}
      >
        {!hasPendingChange && errorCode !== 'missing' && (
          <DialogButton
            variant="outlined"
            label={t('editor.finishLater')}
            onPress={editor.closeWithDraft}
          />
        )}
      </ConfirmationDialog>,
    );
  }

  // A running write decides whether the editor closes.
  usePreventRemove((editor.hasChanges || hasPendingChange || isBusy) && !closing, () => {
    if (!isBusy) confirmDiscard();
  });

  // Navigation has to wait for the render in which usePreventRemove is switched off.
  const navigation = useNavigation();
  useEffect(() => {
    if (!closing) return;
    navigation.goBack();
    closing.onClosed?.();
  }, [closing, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} exit="close" />}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      footer={
        <>
          {errorCode && !isBusy && (
            <DismissibleBanner isPinned type="error" message={t(`editor.errors.${errorCode}`)} />
          )}
          <Button
            label={errorCode === 'conflict' ? t('editor.replace') : (saveLabel ?? t('common.save'))}
            isBusy={isBusy}
            disabled={hasPendingChange}
            onPress={editor.saveRecord}
          />
        </>
      }
    >
      <FormScrollView isLocked={isBusy} footerHeight={footerHeight}>
        {editor.isDraftRestored && (
          <Banner
            type="status"
            message={t('editor.draftRestored')}
            action={{ label: t('drafts.discard'), onPress: confirmDiscard }}
          />
        )}
        {children}
      </FormScrollView>
    </Screen>
  );
}
