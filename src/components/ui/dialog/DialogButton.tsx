import type { ComponentProps, ReactNode } from 'react';

import { closeDialog } from '@/stores/dialogStore';

import { Button } from '../Button';

type DialogButtonProps = ComponentProps<typeof Button> & { onPress: () => void };

/** Closes the dialog and then calls `onPress`. */
export function DialogButton({ onPress, ...buttonProps }: DialogButtonProps): ReactNode {
  return (
    <Button
      {...buttonProps}
      onPress={() => {
        closeDialog();
        onPress();
      }}
    />
  );
}
