import type { NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '@/context/ColorsProvider';

/** Screens draw their own header, which wraps when the text is large. */
export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return {
    headerShown: false,
    // From iOS 26, a swipe anywhere goes back, which would take drags from the score and photos.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.background },
  };
}
