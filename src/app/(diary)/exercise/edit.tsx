import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExerciseEditorScreen } from '@/components/exercises/ExerciseEditorScreen';

export default function ExerciseEditRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ExerciseEditorScreen id={id} />;
}
