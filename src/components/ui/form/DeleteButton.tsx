import type { ComponentProps, ReactNode } from 'react';

import { openDialog } from '@/stores/dialogStore';

import { Button } from '../Button';
import { ConfirmationDialog } from '../dialog/ConfirmationDialog';

interface DeleteButtonProps extends ComponentProps<typeof ConfirmationDialog> {
  label: string;
}

/** The last row of an editor. The other props configure its confirmation dialog. */
export function DeleteButton({ label, ...dialogProps }: DeleteButtonProps): ReactNode {
  return (
    <Button
      variant="text"
      tone="danger"
      icon="trash-outline"
      label={label}
      onPress={() => openDialog(<ConfirmationDialog {...dialogProps} />)}
    />
  );
}
