import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { guardLastTouch } from './touchGuardStore';

/** The one open dialog. `DialogHost` renders it above the navigator. */
export const useDialogStore = create<{ dialog: ReactElement | null }>(() => ({ dialog: null }));

export function openDialog(dialog: ReactElement): void {
  Keyboard.dismiss();
  guardLastTouch();
  useDialogStore.setState({ dialog });
}

export function closeDialog(): void {
  guardLastTouch();
  useDialogStore.setState({ dialog: null });
}
