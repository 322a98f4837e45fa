import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { EditorData, EditorParams, EditorSource } from '@/hooks/editor/editorSource';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import { countDoses } from '@/lib/medicines/doses';
import {
  createMedicineForm,
  MEDICINE_FORM_SCHEMAS,
  type MedicineForm,
  parseMedicineForm,
  validateMedicineForm,
} from '@/lib/medicines/medicineForm';
import {
  deleteMedicine,
  getMedicine,
  type Medicine,
  saveMedicine,
} from '@/lib/medicines/medicines';
import type { SqlReader } from '@/services/database';

import { ArchiveFields } from '../logs/ArchiveFields';
import { Banner } from '../ui/Banner';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';

interface MedicineEditorData extends EditorData<MedicineForm> {
  medicine: Medicine | null;
  doseCount: number;
}

async function readMedicineEditor(
  reader: SqlReader,
  { id }: EditorParams,
): Promise<MedicineEditorData | null> {
  const medicine = id ? await getMedicine(reader, id) : null;
  if (id && !medicine) return null;
  return {
    recordId: medicine?.id ?? null,
    savedValues: createMedicineForm(medicine),
    medicine,
    doseCount: id ? await countDoses(reader, id) : 0,
  };
}

/** No field has a placeholder: an example could be read as a suggestion. */
function MedicineEditor({ source }: { source: EditorSource<MedicineEditorData> }): ReactNode {
  const { recordId, medicine, doseCount } = source.data;
  const { t } = useTranslation();
  const { clock } = useServices();
  const id = useRecordId(recordId);
  const editor = useEditor(source, {
    validate: (values) => validateMedicineForm(t, values),
    write(transaction, values) {
      const now = clock.getNow();
      const metadata = { id, createdAt: medicine?.createdAt ?? now, updatedAt: now };
      return saveMedicine(transaction, parseMedicineForm(values, metadata));
    },
  });
  const { control } = editor.form;
  const deletion = {
    label: t('medicines.delete'),
    title: t('medicines.deleteTitle'),
    message: doseCount > 0 ? t('medicines.deleteMessage', { count: doseCount }) : undefined,
    onConfirm: () => editor.deleteRecord((transaction) => deleteMedicine(transaction, id)),
  };

  return (
    <EditorScreen
      editor={editor}
      title={t(medicine ? 'medicines.editTitle' : 'medicines.newTitle')}
    >
      <Banner message={t('medicines.banner')} />
      <Surface>
        <FormTextInput control={control} name="name" label={t('medicines.fields.name')} />
        <FormTextInput control={control} name="amount" label={t('medicines.fields.amount')} />
        <FormTextInput control={control} name="note" multiline label={t('common.note')} />
      </Surface>
      {medicine && (
        <FormField control={control} name="archived">
          {(field) => (
            <ArchiveFields {...field} deletion={deletion} saveRecord={editor.saveRecord} />
          )}
        </FormField>
      )}
    </EditorScreen>
  );
}

export function MedicineEditorScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();

  return (
    <EditorLoader
      type="medicine"
      schemas={MEDICINE_FORM_SCHEMAS}
      params={params}
      read={(reader) => readMedicineEditor(reader, params)}
    >
      {(source) => <MedicineEditor source={source} />}
    </EditorLoader>
  );
}
