import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';
import { deleteAllData, isDeleteConfirmation } from '@/lib/database/deleteAllData';
import { DEFAULT_REMINDERS } from '@/lib/reminders/reminderSettings';
import { closeDialog } from '@/stores/dialogStore';
import { saveSettings } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

import { Button } from '../ui/Button';
import { DialogLayout } from '../ui/dialog/DialogLayout';
import { ErrorText } from '../ui/ErrorText';
import { TextInputField } from '../ui/TextInputField';

export function DeleteAllDialog({ onDeleted }: { onDeleted?: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState('');
  const [errorCode, setErrorCode] = useState<'mismatch' | 'failed' | null>(null);

  function changeInput(text: string): void {
    setInput(text);
    setErrorCode(null);
  }

  async function confirmDeletion(): Promise<void> {
    if (!isDeleteConfirmation(input)) {
      // In large text the input can be out of view, and focusing scrolls to it.
      inputRef.current?.focus();
      return setErrorCode('mismatch');
    }
    setErrorCode(null);
    try {
      await deleteAllData(services);
      await saveSettings({ reminders: DEFAULT_REMINDERS });
      await services.reminders.removeAll();
      closeDialog();
      showToast({ message: t('deleteAll.done') });
      onDeleted?.();
    } catch (error) {
      services.logError('deleteAllData', error);
      setErrorCode('failed');
      // The user can dismiss the dialog while the deletion runs, and must still learn the result.
      showToast({ message: t('deleteAll.failed') });
    }
  }

  return (
    <DialogLayout
      title={t('deleteAll.title')}
      message={t('deleteAll.message')}
      actions={
        <>
          {errorCode === 'failed' && <ErrorText message={t('deleteAll.failed')} />}
          <Button
            tone="danger"
            label={t('deleteAll.confirm')}
            isBusy={isRunning}
            onPress={() => runTask(confirmDeletion)}
          />
        </>
      }
    >
      <TextInputField
        ref={inputRef}
        label={t('deleteAll.prompt')}
        autoCapitalize="characters"
        hasError={errorCode === 'mismatch'}
        onChangeText={changeInput}
      />
      {errorCode === 'mismatch' && <ErrorText message={t('deleteAll.mismatch')} />}
    </DialogLayout>
  );
}
