import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SummaryEditorScreen } from '@/components/summary/SummaryEditorScreen';

export default function SummaryRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <SummaryEditorScreen date={date} />;
}
