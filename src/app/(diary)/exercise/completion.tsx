import type { ReactNode } from 'react';

import { LogEntryEditorScreen } from '@/components/logs/LogEntryEditorScreen';
import { EXERCISE_LOG } from '@/lib/exercises/exerciseLog';

export default function CompletionRoute(): ReactNode {
  return <LogEntryEditorScreen kind={EXERCISE_LOG} />;
}
