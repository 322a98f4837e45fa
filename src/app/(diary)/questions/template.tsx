import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { TemplateEditorScreen } from '@/components/questions/TemplateEditorScreen';

export default function TemplateEditRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <ProGuard>
      <TemplateEditorScreen id={id} />
    </ProGuard>
  );
}
