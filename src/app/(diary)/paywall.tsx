import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PaywallScreen } from '@/components/pro/PaywallScreen';
import { PRO_FEATURES } from '@/lib/pro/features';

export default function PaywallRoute(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <PaywallScreen feature={PRO_FEATURES.find((name) => name === feature) ?? 'report'} />;
}
