import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { TemplateEditorScreen } from '@/components/questions/TemplateEditorScreen';

export default function TemplateEditRoute(): ReactNode {
  return (
    <ProGuard feature="questions" hasTextInput>
      <TemplateEditorScreen />
    </ProGuard>
  );
}
