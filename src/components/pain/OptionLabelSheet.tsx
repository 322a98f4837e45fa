import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';
import { validateRequiredText } from '@/lib/forms/text';
import { OPTION_LABEL_LIMIT } from '@/lib/pain/customOptions';
import { closeDialog } from '@/stores/dialogStore';
import { withdrawUndo } from '@/stores/toastStore';

import { Button } from '../ui/Button';
import { DialogLayout } from '../ui/dialog/DialogLayout';
import { ErrorText } from '../ui/ErrorText';
import { TextInputField } from '../ui/TextInputField';

interface OptionLabelSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  initialLabel?: string;
  placeholder?: string;
  submitLabel: string;
  /** Resolves to a message when it refuses `label`, and rejects when the write fails. */
  saveLabel: (label: string) => Promise<string | undefined>;
}

/** Asks for the label of a custom option. It stays open, with the text, until that is saved. */
export function OptionLabelSheet({
  title,
  message,
  initialLabel = '',
  placeholder,
  submitLabel,
  saveLabel,
  children,
}: OptionLabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { logError } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [label, setLabel] = useState(initialLabel);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitForm(): Promise<void> {
    withdrawUndo();
    try {
      const refusal =
        validateRequiredText(t, label, OPTION_LABEL_LIMIT, t('options.labelRequired')) ??
        (await saveLabel(label));
      if (refusal === undefined) closeDialog();
      else setErrorMessage(refusal);
    } catch (error) {
      logError('saveOptionLabel', error);
      setErrorMessage(t('errors.actionFailed'));
    }
  }

  return (
    <DialogLayout
      placement="sheet"
      title={title}
      // Above a keyboard, the error needs the message's room.
      message={errorMessage === undefined ? message : undefined}
      actions={
        <>
          <Button label={submitLabel} isBusy={isRunning} onPress={() => runTask(submitForm)} />
          {children}
        </>
      }
    >
      <TextInputField
        isLabelHidden
        autoFocus={initialLabel === ''}
        returnKeyType="done"
        label={t('options.label')}
        placeholder={placeholder}
        initialValue={initialLabel}
        hasError={errorMessage !== undefined}
        onChangeText={(text) => {
          setLabel(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={() => runTask(submitForm)}
      />
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
    </DialogLayout>
  );
}
