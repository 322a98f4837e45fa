import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExerciseDetailScreen } from '@/components/exercises/ExerciseDetailScreen';

export default function ExerciseRoute(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <ExerciseDetailScreen id={id} />;
}
