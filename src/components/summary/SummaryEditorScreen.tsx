import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { EditorData, EditorSource } from '@/hooks/editor/editorSource';
import { useEditor } from '@/hooks/editor/useEditor';
import { useSavedToast } from '@/hooks/editor/useSavedToast';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { Draft } from '@/lib/drafts/drafts';
import { parseFields } from '@/lib/forms/parseFields';
import { getDayQueries } from '@/lib/queries/dayQueries';
import {
  type DaySummary,
  deleteDaySummary,
  getDaySummary,
  getLatestSleepSummary,
} from '@/lib/summary/daySummaries';
import type { SleepTimes } from '@/lib/summary/sleep';
import {
  createSummaryForm,
  getSleepTimes,
  parseSummaryForm,
  SUMMARY_FORM_SCHEMAS,
  type SummaryForm,
  validateSummaryForm,
} from '@/lib/summary/summaryForm';
import { writeSummaryForm } from '@/lib/summary/writeSummaryForm';
import { isLocalDate } from '@/lib/time/calendar';
import type { SqlReader } from '@/services/database';
import { useDateStore } from '@/stores/dateStore';
import { openDialog } from '@/stores/dialogStore';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { SleepFields } from './SleepFields';
import { SummaryDateSheet } from './SummaryDateSheet';
import { SummaryFields } from './SummaryFields';

/** Without a `date`, the editor holds a new summary, whose date its draft supplies. */
type SummaryParams = { date?: string; draftId?: string };

interface SummaryEditorData extends EditorData<SummaryForm> {
  summary: DaySummary | null;
  lastSleepTimes: SleepTimes;
}

async function readSummaryEditor(
  reader: SqlReader,
  params: SummaryParams,
): Promise<SummaryEditorData | null> {
  const { today } = useDateStore.getState();
  const { date = today } = params;
  if (!isLocalDate(date)) return null;
  const summary = params.date || !params.draftId ? await getDaySummary(reader, date) : null;
  if (date > today && !summary) return null;
  return {
    recordId: summary?.date ?? null,
    savedValues: createSummaryForm(summary, date),
    summary,
    lastSleepTimes: getSleepTimes(await getLatestSleepSummary(reader, date)),
  };
}

/** A day has one summary, so opening that day continues its unfinished one. */
function isDraftOfDay(draft: Draft, { recordId, savedValues }: SummaryEditorData): boolean {
  if (recordId !== null || draft.recordId !== null) return draft.recordId === recordId;
  return parseFields(SUMMARY_FORM_SCHEMAS, draft.values).date === savedValues.date;
}

function SummaryEditor({ source }: { source: EditorSource<SummaryEditorData> }): ReactNode {
  const { summary, lastSleepTimes } = source.data;
  const { t } = useTranslation();
  const { clock } = useServices();
  const { appendDateUnlessToday, getDateLabel } = useDateLabels();
  const isLargeText = useIsLargeText();
  const showSavedToast = useSavedToast();
  const editor = useEditor(source, {
    validate: (values) => validateSummaryForm(t, values, summary),
    write: (transaction, values) =>
      writeSummaryForm(transaction, values, { clock, savedSummary: summary }),
    getListQuery: (values) => getDayQueries(values.date).summary,
    onSaved(values) {
      const isStored = parseSummaryForm(values, { clock, savedSummary: summary }) !== null;
      if (isStored) showSavedToast(t('summary.saved'), values.date);
    },
  });
  const { control, setValue } = editor.form;
  const date = useWatch({ control, name: 'date' });

  function chooseDate(): void {
    if (editor.isBusy) return;
    openDialog(
      <SummaryDateSheet
        value={date}
        savedDate={summary?.date}
        onChange={(chosenDate) => setValue('date', chosenDate, { shouldDirty: true })}
      />,
    );
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('summary.title')}
      subtitle={{
        text: getDateLabel(date, isLargeText ? 'medium' : 'long'),
        actionLabel: t('summary.changeDate'),
        onPress: chooseDate,
      }}
      saveLabel={appendDateUnlessToday(t('common.save'), date)}
    >
      <SleepFields form={editor.form} date={date} lastTimes={lastSleepTimes} />
      <SummaryFields form={editor.form} />
      {summary && (
        <DeleteButton
          label={t('summary.delete')}
          title={t('summary.deleteTitle')}
          onConfirm={() =>
            editor.deleteRecord((transaction) => deleteDaySummary(transaction, summary.date))
          }
        />
      )}
    </EditorScreen>
  );
}

export function SummaryEditorScreen(): ReactNode {
  const params = useLocalSearchParams<SummaryParams>();

  return (
    <EditorLoader
      type="summary"
      schemas={SUMMARY_FORM_SCHEMAS}
      params={params}
      isOwnDraft={isDraftOfDay}
      read={(reader) => readSummaryEditor(reader, params)}
    >
      {(source) => <SummaryEditor source={source} />}
    </EditorLoader>
  );
}
