import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PainEditorScreen } from '@/components/pain/PainEditorScreen';

export default function PainRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <PainEditorScreen id={id} />;
}
