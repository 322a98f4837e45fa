import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CompletionEditorScreen } from '@/components/exercises/CompletionEditorScreen';

export default function CompletionRoute(): ReactNode {
  const { id, exerciseId } = useLocalSearchParams<{ id?: string; exerciseId?: string }>();
  return <CompletionEditorScreen id={id} exerciseId={exerciseId} />;
}
