export { DiaryStack as default } from '@/components/shell/DiaryStack';

/** Puts the tabs under a deep-linked screen, so that it can always go back. */
export const unstable_settings = { anchor: '(tabs)' };
