import { containsJapanese } from '@content/containsJapanese';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const BASE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 5000;
const LATIN_CHARACTER_DURATION_MS = 70;
const JAPANESE_CHARACTER_DURATION_MS = 160;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void; isUndo?: boolean };
}

interface ToastState {
  toast: Toast | null;
  /** The route on which `toast` first showed. Null until a focused screen has claimed it. */
  routeKey: string | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, routeKey: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

function getDurationMs({ message, action }: Toast): number {
  const characterMs = containsJapanese(message)
    ? JAPANESE_CHARACTER_DURATION_MS
    : LATIN_CHARACTER_DURATION_MS;
  return BASE_DURATION_MS + message.length * characterMs + (action ? ACTION_DURATION_MS : 0);
}

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast, routeKey: null });
  AccessibilityInfo.announceForAccessibility(toast.message);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, getDurationMs(toast));
}

export function claimToast(routeKey: string): void {
  useToastStore.setState({ routeKey });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null, routeKey: null });
}

/** Call it before a change after which an Undo on screen could revert more than it says. */
export function withdrawUndo(): void {
  if (useToastStore.getState().toast?.action?.isUndo) hideToast();
}
