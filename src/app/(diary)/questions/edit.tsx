import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QuestionEditorScreen } from '@/components/questions/QuestionEditorScreen';

export default function QuestionEditRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <QuestionEditorScreen id={id} />;
}
