import type { ReactNode } from 'react';

import { getDraft, getDraftKey } from '@/lib/database/drafts';
import { getDaySummary } from '@/lib/summary/daySummaries';
import type { SummaryForm } from '@/lib/summary/summaryForm';
import { isLocalDate } from '@/lib/time/calendar';
import { getLastSelectableDate } from '@/lib/today/dayRecords';
import type { SqlReader } from '@/services/database';
import { useDateStore } from '@/stores/dateStore';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { SummaryEditor, type SummaryEditorProps } from './SummaryEditor';

/** `date` comes from the URL, so it can be malformed or in the future. */
export function SummaryEditorScreen({ date }: { date?: string }): ReactNode {
  const read = async (reader: SqlReader): Promise<SummaryEditorProps | null> => {
    const lastDate = await getLastSelectableDate(reader, useDateStore.getState().today);
    if (!isLocalDate(date) || date > lastDate) return null;
    return {
      date,
      summary: await getDaySummary(reader, date),
      draft: await getDraft<SummaryForm>(reader, getDraftKey('summary', date)),
    };
  };

  return (
    <RecordLoader queryKey={['summaryEditor', date]} read={read}>
      {(props) => <SummaryEditor {...props} />}
    </RecordLoader>
  );
}
