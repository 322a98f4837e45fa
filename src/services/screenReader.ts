import type { View } from 'react-native';

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  moveFocus(view: View): void;
}
