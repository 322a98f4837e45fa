import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import {
  createProviderForm,
  parseProviderForm,
  validateProviderForm,
} from '@/lib/providers/providerForm';
import { deleteProvider, type Provider, saveProvider } from '@/lib/providers/providers';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

export interface ProviderEditorProps extends Pick<Provider, 'type' | 'parentId'> {
  /** Null for a new provider. */
  provider: Provider | null;
  ancestorNames: string[];
}

export function ProviderEditor(props: ProviderEditorProps): ReactNode {
  const { provider, type, parentId, ancestorNames } = props;
  const { t } = useTranslation();
  const { clock } = useServices();
  const id = useRecordId(provider?.id);
  const editor = useEditor({
    savedValues: createProviderForm(provider),
    validate: (values) => validateProviderForm(t, values),
    write: (transaction, values) =>
      saveProvider(
        transaction,
        parseProviderForm(values, {
          type,
          id,
          parentId,
          createdAt: provider?.createdAt ?? clock.getNow(),
        }),
      ),
  });
  const { control } = editor.form;

  return (
    <EditorScreen editor={editor} title={t(`providers.${type}.${provider ? 'title' : 'add'}`)}>
      {ancestorNames.length > 0 && (
        <ThemedText color="textMuted">{ancestorNames.join(' › ')}</ThemedText>
      )}
      <Surface>
        <FormTextInput control={control} name="name" label={t('providers.name')} />
        {type === 'staff' && (
          <FormTextInput control={control} name="role" label={t('providers.role')} />
        )}
        <FormTextInput control={control} name="note" multiline label={t('common.note')} />
      </Surface>
      {provider && (
        <DeleteButton
          label={t(`providers.${type}.delete`)}
          title={t(`providers.${type}.deleteTitle`)}
          message={t(`providers.${type}.deleteMessage`)}
          onConfirm={() =>
            editor.deleteRecord((transaction) => deleteProvider(transaction, provider))
          }
        />
      )}
    </EditorScreen>
  );
}
