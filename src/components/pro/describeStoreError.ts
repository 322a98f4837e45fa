import type { TFunction } from 'i18next';
import { Platform } from 'react-native';

import type { StoreErrorCode } from '@/hooks/pro/usePaywall';

export function describeStoreError(t: TFunction, errorCode: StoreErrorCode): string {
  // Google Play refunds a payment that the app has not acknowledged within three days.
  if (errorCode === 'pending' && Platform.OS === 'android') return t('pro.outcomes.pendingOnPlay');
  return t(`pro.outcomes.${errorCode}`);
}
