import { type NativeStackNavigationProp, router, useFocusEffect, useNavigation } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/** Longer than a screen transition, which rendering the editor would stall. */
const PREFETCH_DELAY_MS = 500;

/** Renders an empty pain editor off screen while Today is idle, so that a tap only has to show it. */
export function useEditorPrefetch(): void {
  const stack = useNavigation<NativeStackNavigationProp<ParamListBase>>('/(diary)');

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        // A second prefetch would replace the waiting editor with a new one.
        if (stack.getState().preloadedRoutes.length === 0) router.prefetch('/pain');
      }, PREFETCH_DELAY_MS);
      return () => clearTimeout(timer);
    }, [stack]),
  );
}
