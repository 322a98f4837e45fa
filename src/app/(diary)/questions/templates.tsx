import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { TemplatesScreen } from '@/components/questions/TemplatesScreen';

export default function TemplatesRoute(): ReactNode {
  return (
    <ProGuard feature="questions">
      <TemplatesScreen />
    </ProGuard>
  );
}
