import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NoticeScreen } from '@/components/settings/NoticeScreen';

export default function NoticeRoute(): ReactNode {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return <NoticeScreen type={type === 'storage' ? 'storage' : 'medical'} />;
}
