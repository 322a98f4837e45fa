import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { EditorData, EditorParams, EditorSource } from '@/hooks/editor/editorSource';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import { useResumeTime } from '@/hooks/editor/useResumeTime';
import { useSavedToast } from '@/hooks/editor/useSavedToast';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import {
  deletePainEntry,
  getPainEntry,
  type PainEntry,
  savePainEntries,
} from '@/lib/pain/painEntries';
import {
  createPainForm,
  PAIN_FORM_SCHEMAS,
  type PainForm,
  parsePainForm,
  validatePainForm,
} from '@/lib/pain/painForm';
import { getDayQueries } from '@/lib/queries/dayQueries';
import { parseStartTime, type StartTimeParams } from '@/lib/time/recordTime';
import { getLocalDate } from '@/lib/time/timestamp';
import type { Clock } from '@/services/clock';
import type { SqlReader } from '@/services/database';

import { Deferred } from '../ui/Deferred';
import { DateTimeField } from '../ui/form/DateTimeField';
import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { IntensityField } from './IntensityField';
import { PainDetailFields } from './PainDetailFields';
import { SameAsBefore } from './SameAsBefore';

interface PainEditorData extends EditorData<PainForm> {
  entry: PainEntry | null;
  startsNow: boolean;
}

type PainParams = EditorParams & StartTimeParams;

function createEditorData(
  clock: Clock,
  params: PainParams,
  entry: PainEntry | null,
): PainEditorData | null {
  const startTime = parseStartTime(clock, params);
  if ((params.id && !entry) || !startTime) return null;
  return {
    recordId: entry?.id ?? null,
    savedValues: createPainForm(entry, startTime),
    entry,
    startsNow: !entry && !params.date,
  };
}

function PainEditor({ source }: { source: EditorSource<PainEditorData> }): ReactNode {
  const { recordId, entry, startsNow } = source.data;
  const { t } = useTranslation();
  const { clock } = useServices();
  const { appendDateUnlessToday } = useDateLabels();
  const showSavedToast = useSavedToast();
  const id = useRecordId(recordId);
  const editor = useEditor(source, {
    validate: (values) => validatePainForm(t, values, clock.getNow(), entry),
    write(transaction, values) {
      const now = clock.getNow();
      const metadata = { id, createdAt: entry?.createdAt ?? now, updatedAt: now };
      return savePainEntries(transaction, [parsePainForm(values, metadata)]);
    },
    getListQuery: ({ occurredAt }) => getDayQueries(getLocalDate(occurredAt)).pain,
    onSaved: ({ intensity, occurredAt }) =>
      showSavedToast(t('pain.saved', { score: intensity }), getLocalDate(occurredAt)),
  });
  useResumeTime(editor, 'occurredAt', startsNow);
  const { control } = editor.form;
  const [score, occurredAt] = useWatch({ control, name: ['intensity', 'occurredAt'] });
  const saveLabel = score === null ? t('common.save') : t('pain.saveWithScore', { score });

  return (
    <EditorScreen
      editor={editor}
      title={t(entry ? 'pain.editTitle' : 'pain.newTitle')}
      saveLabel={appendDateUnlessToday(saveLabel, getLocalDate(occurredAt))}
    >
      <FormField control={control} name="intensity">
        {(field) => <IntensityField {...field} />}
      </FormField>
      <FormField control={control} name="occurredAt">
        {(field) => <DateTimeField {...field} />}
      </FormField>
      {!entry && <SameAsBefore form={editor.form} />}
      <Deferred>
        <PainDetailFields control={control} />
        {entry && (
          <DeleteButton
            label={t('pain.delete')}
            title={t('pain.deleteTitle')}
            onConfirm={() => editor.deleteRecord((transaction) => deletePainEntry(transaction, id))}
          />
        )}
      </Deferred>
    </EditorScreen>
  );
}

export function PainEditorScreen(): ReactNode {
  const params = useLocalSearchParams<PainParams>();
  const { clock } = useServices();
  const definition = {
    type: 'pain' as const,
    schemas: PAIN_FORM_SCHEMAS,
    read: async (reader: SqlReader) =>
      createEditorData(clock, params, params.id ? await getPainEntry(reader, params.id) : null),
  };

  // A new entry has nothing to read, so it opens without a loading screen.
  const data = !params.draftId && createEditorData(clock, params, null);
  if (data)
    return (
      <PainEditor
        key={`${params.date} ${params.time}`}
        source={{ ...definition, data, draft: null }}
      />
    );
  return (
    <EditorLoader {...definition} params={params}>
      {(source) => <PainEditor source={source} />}
    </EditorLoader>
  );
}
