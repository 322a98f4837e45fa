import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogButton } from './DialogButton';
import { DialogLayout } from './DialogLayout';

interface ConfirmationDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Confirms a destructive action. The default texts describe a deletion. */
export function ConfirmationDialog({
  message,
  confirmLabel,
  onConfirm,
  children,
  ...layoutProps
}: ConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <DialogLayout
      {...layoutProps}
      message={message ?? t('common.cannotUndo')}
      actions={
        <>
          <DialogButton
            tone="danger"
            label={confirmLabel ?? t('common.delete')}
            onPress={onConfirm}
          />
          {children}
        </>
      }
    />
  );
}
