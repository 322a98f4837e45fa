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
import { parseOptionalText } from '@/lib/forms/text';
import {
  LOG_ENTRY_FORM_SCHEMAS,
  type LogEntryForm,
  validateLogEntryForm,
} from '@/lib/logs/logEntryForm';
import type { LogEntry, LogItem, LogKind } from '@/lib/logs/logKind';
import { joinDetails } from '@/lib/text/joinDetails';
import { parseStartTime, type StartTimeParams } from '@/lib/time/recordTime';
import { getLocalDate } from '@/lib/time/timestamp';
import type { SqlReader } from '@/services/database';

import { DateTimeField } from '../ui/form/DateTimeField';
import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { LogItemHeading } from './LogItemHeading';

interface LogEntryEditorData<Item, Entry> extends EditorData<LogEntryForm> {
  item: Item;
  entry: Entry | null;
  startsNow: boolean;
}

interface LogEntryEditorProps<Item extends LogItem, Entry extends LogEntry> {
  kind: LogKind<Item, Entry>;
  source: EditorSource<LogEntryEditorData<Item, Entry>>;
}

function LogEntryEditor<Item extends LogItem, Entry extends LogEntry>({
  kind,
  source,
}: LogEntryEditorProps<Item, Entry>): ReactNode {
  const { recordId, item, entry, startsNow } = source.data;
  const { t } = useTranslation();
  const { clock } = useServices();
  const { appendDateUnlessToday } = useDateLabels();
  const showSavedToast = useSavedToast();
  const id = useRecordId(recordId);
  const editor = useEditor(source, {
    validate: (values) =>
      validateLogEntryForm(t, values, clock.getNow(), entry ? kind.getTime(entry) : undefined),
    write(transaction, { occurredAt, note }) {
      const timedEntry = entry
        ? kind.changeTime(entry, occurredAt)
        : kind.buildEntry(item, id, occurredAt);
      return kind.saveEntries(transaction, [{ ...timedEntry, note: parseOptionalText(note) }]);
    },
    onSaved: ({ occurredAt }) =>
      showSavedToast(
        t(entry ? 'editor.saved' : `${kind.name}s.recorded`),
        getLocalDate(occurredAt),
      ),
  });
  useResumeTime(editor, 'occurredAt', startsNow);
  const { control } = editor.form;
  const occurredAt = useWatch({ control, name: 'occurredAt' });
  const amounts = kind.listAmounts(t, entry ?? kind.buildEntry(item, id, occurredAt));
  const saveLabel = t(entry ? 'common.save' : `${kind.name}s.add`);

  return (
    <EditorScreen
      editor={editor}
      title={t(`${kind.name}s.editTitle`)}
      saveLabel={appendDateUnlessToday(saveLabel, getLocalDate(occurredAt))}
    >
      <LogItemHeading item={item} detail={joinDetails(t, amounts)} />
      <FormField control={control} name="occurredAt">
        {(field) => <DateTimeField {...field} />}
      </FormField>
      <Surface>
        <FormTextInput control={control} name="note" multiline label={t('common.note')} />
      </Surface>
      {entry && (
        <DeleteButton
          label={t('logs.delete')}
          title={t('logs.deleteTitle')}
          onConfirm={() => editor.deleteRecord((transaction) => kind.deleteEntry(transaction, id))}
        />
      )}
    </EditorScreen>
  );
}

/** Edits a completion or a dose. The `parentId` parameter is the item of a new one. */
export function LogEntryEditorScreen<Item extends LogItem, Entry extends LogEntry>({
  kind,
}: {
  kind: LogKind<Item, Entry>;
}): ReactNode {
  const params = useLocalSearchParams<EditorParams & StartTimeParams & { parentId?: string }>();
  const { clock } = useServices();

  async function readData(reader: SqlReader): Promise<LogEntryEditorData<Item, Entry> | null> {
    const entry = params.id ? await kind.getEntry(reader, params.id) : null;
    const item = await kind.getItem(
      reader,
      entry ? kind.getItemId(entry) : (params.parentId ?? ''),
    );
    const occurredAt = entry ? kind.getTime(entry) : parseStartTime(clock, params);
    if ((params.id && !entry) || !item || !occurredAt) return null;
    return {
      recordId: entry?.id ?? null,
      parentId: item.id,
      savedValues: { occurredAt, note: entry?.note ?? '' },
      item,
      entry,
      startsNow: !entry && !params.date,
    };
  }

  return (
    <EditorLoader type={kind.name} schemas={LOG_ENTRY_FORM_SCHEMAS} params={params} read={readData}>
      {(source) => <LogEntryEditor kind={kind} source={source} />}
    </EditorLoader>
  );
}
