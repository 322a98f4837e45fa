import { type ReactNode, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { getDraft, getDraftKey } from '@/lib/database/drafts';
import { getLatestDetailedEntry, getPainEntry } from '@/lib/pain/painEntries';
import { createPainForm, type PainForm } from '@/lib/pain/painForm';
import { getDefaultTimestamp } from '@/lib/time/recordTime';
import type { SqlReader } from '@/services/database';
import { useDateStore } from '@/stores/dateStore';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { PainEditor, type PainEditorProps } from './PainEditor';

/** Without an `id`, starts a new entry on the date that Today shows. */
export function PainEditorScreen({ id }: { id?: string }): ReactNode {
  const { clock } = useServices();
  const [defaultTime] = useState(() =>
    getDefaultTimestamp(clock, useDateStore.getState().selectedDate),
  );

  const read = async (reader: SqlReader): Promise<PainEditorProps | null> => {
    const entry = id ? await getPainEntry(reader, id) : null;
    if (id && !entry) return null;
    return {
      entry,
      savedValues: createPainForm(entry, defaultTime),
      draft: await getDraft<PainForm>(reader, getDraftKey('pain', entry?.id)),
      lastEntry: entry ? null : await getLatestDetailedEntry(reader),
    };
  };

  return (
    <RecordLoader queryKey={['painEditor', id, defaultTime]} read={read}>
      {(props) => <PainEditor {...props} />}
    </RecordLoader>
  );
}
