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
import { ErrorSlot } from '../ui/ErrorSlot';
import { TextInputField } from '../ui/TextInputField';

/** Sizes the space for the message that states the length of a label over the limit. */
const LONG_PASTE_LENGTH = 10_000;

interface OptionLabelSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  initialLabel?: string;
  placeholder?: string;
  submitLabel: string;
  /** Resolves to false when it refuses `label`, and rejects when the write fails. */
  saveLabel: (label: string) => Promise<boolean>;
  refusalMessage: string;
}

/** Asks for the label of a custom option. It stays open, with the text, until that is saved. */
export function OptionLabelSheet({
  title,
  message,
  initialLabel = '',
  placeholder,
  submitLabel,
  saveLabel,
  refusalMessage,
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
        ((await saveLabel(label)) ? undefined : refusalMessage);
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
      <ErrorSlot
        hint={message}
        message={errorMessage}
        possibleMessages={[
          t('options.labelRequired'),
          t('validation.tooLong', { limit: OPTION_LABEL_LIMIT, length: LONG_PASTE_LENGTH }),
          refusalMessage,
          t('errors.actionFailed'),
        ]}
      />
    </DialogLayout>
  );
}
