import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { ProviderEditorScreen } from '@/components/providers/ProviderEditorScreen';

export default function ProviderEditRoute(): ReactNode {
  return (
    <ProGuard feature="providers" hasTextInput>
      <ProviderEditorScreen />
    </ProGuard>
  );
}
