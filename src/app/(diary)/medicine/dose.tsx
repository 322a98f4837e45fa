import type { ReactNode } from 'react';

import { LogEntryEditorScreen } from '@/components/logs/LogEntryEditorScreen';
import { MEDICINE_LOG } from '@/lib/medicines/medicineLog';

export default function DoseRoute(): ReactNode {
  return <LogEntryEditorScreen kind={MEDICINE_LOG} />;
}
