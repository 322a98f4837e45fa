import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { ProviderEditorScreen } from '@/components/providers/ProviderEditorScreen';

export default function ProviderEditRoute(): ReactNode {
  const { id, parentId } = useLocalSearchParams<{ id?: string; parentId?: string }>();
  return (
    <ProGuard>
      <ProviderEditorScreen id={id} parentId={parentId} />
    </ProGuard>
  );
}
