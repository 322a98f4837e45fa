import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import type { Draft } from '@/lib/database/drafts';
import { deletePainEntry, type PainEntry, savePainEntries } from '@/lib/pain/painEntries';
import { type PainForm, parsePainForm, validatePainForm } from '@/lib/pain/painForm';
import { getLocalDate } from '@/lib/time/timestamp';
import { selectDate } from '@/stores/dateStore';
import { showToast } from '@/stores/toastStore';

import { Deferred } from '../ui/Deferred';
import { DateTimeField } from '../ui/form/DateTimeField';
import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { IntensityField } from './IntensityField';
import { PainDetailFields } from './PainDetailFields';
import { SameAsLastRow } from './SameAsLastRow';

export interface PainEditorProps {
  /** Null for a new entry. */
  entry: PainEntry | null;
  savedValues: PainForm;
  draft: Draft<PainForm>;
  lastEntry: PainEntry | null;
}

export function PainEditor({ entry, savedValues, draft, lastEntry }: PainEditorProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const id = useRecordId(entry?.id);
  const editor = useEditor({
    savedValues,
    draft,
    validate: (values) => validatePainForm(t, values, clock.getNow(), entry),
    write(transaction, values) {
      const now = clock.getNow();
      const metadata = { id, createdAt: entry?.createdAt ?? now, updatedAt: now };
      return savePainEntries(transaction, [parsePainForm(values, metadata)]);
    },
    onSaved(values) {
      selectDate(getLocalDate(values.occurredAt));
      showToast({ message: t('pain.saved', { score: values.intensity }) });
    },
  });
  const { control } = editor.form;
  const score = useWatch({ control, name: 'intensity' });

  return (
    <EditorScreen
      editor={editor}
      title={t(entry ? 'pain.editTitle' : 'pain.newTitle')}
      saveLabel={score === null ? undefined : t('pain.saveWithScore', { score })}
    >
      <FormField control={control} name="intensity">
        {(field) => <IntensityField {...field} />}
      </FormField>
      <FormField control={control} name="occurredAt">
        {(field) => <DateTimeField {...field} />}
      </FormField>
      {lastEntry && <SameAsLastRow form={editor.form} lastEntry={lastEntry} />}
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
