import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useEditor } from '@/hooks/editor/useEditor';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import type { Draft } from '@/lib/database/drafts';
import { type DaySummary, deleteDaySummary, saveDaySummaries } from '@/lib/summary/daySummaries';
import {
  createSummaryForm,
  parseSummaryForm,
  type SummaryForm,
  validateSummaryForm,
} from '@/lib/summary/summaryForm';
import type { LocalDate } from '@/lib/time/timestamp';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorScreen } from '../ui/form/EditorScreen';
import { SleepFields } from './SleepFields';
import { SummaryFields } from './SummaryFields';

export interface SummaryEditorProps {
  date: LocalDate;
  summary: DaySummary | null;
  draft: Draft<SummaryForm>;
}

export function SummaryEditor({ date, summary, draft }: SummaryEditorProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { getDateLabel } = useDateLabels();
  const editor = useEditor({
    savedValues: createSummaryForm(summary),
    draft,
    validate: (values) => validateSummaryForm(t, values),
    write(transaction, values) {
      const parsed = parseSummaryForm(values, { clock, date, savedSummary: summary });
      return parsed ? saveDaySummaries(transaction, [parsed]) : deleteDaySummary(transaction, date);
    },
  });

  return (
    <EditorScreen editor={editor} title={getDateLabel(date, 'long')}>
      <SleepFields control={editor.form.control} date={date} />
      <SummaryFields control={editor.form.control} />
      {summary && (
        <DeleteButton
          label={t('summary.delete')}
          title={t('summary.deleteTitle')}
          onConfirm={() =>
            editor.deleteRecord((transaction) => deleteDaySummary(transaction, date))
          }
        />
      )}
    </EditorScreen>
  );
}
