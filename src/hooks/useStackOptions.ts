import type { NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '@/context/ColorsProvider';

/** Screens draw their own header, which wraps when the text is large. */
export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
