import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { ProvidersScreen } from '@/components/providers/ProvidersScreen';

export default function ProvidersRoute(): ReactNode {
  return (
    <ProGuard feature="providers">
      <ProvidersScreen />
    </ProGuard>
  );
}
