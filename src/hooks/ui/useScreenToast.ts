import { useIsFocused, useNavigation, useRoute } from 'expo-router';
import { useEffect } from 'react';

import { claimToast, hideToast, type Toast, useToastStore } from '@/stores/toastStore';

/** Returns the toast that first showed on this screen. Leaving the screen ends it. */
export function useScreenToast(): Toast | null {
  const { key } = useRoute();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { toast, routeKey } = useToastStore();

  useEffect(() => {
    // `isFocused` lags behind the navigator, so a closing editor would claim its own toast.
    if (toast && routeKey === null && navigation.isFocused()) claimToast(key);
    if (routeKey === key && !isFocused) hideToast();
  }, [toast, routeKey, key, isFocused, navigation]);

  return routeKey === key ? toast : null;
}
