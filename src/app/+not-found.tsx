import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useHasAcceptedNotices } from '@/stores/settingsStore';

export default function NotFoundRoute(): ReactNode {
  return <Redirect href={useHasAcceptedNotices() ? '/' : '/onboarding'} />;
}
