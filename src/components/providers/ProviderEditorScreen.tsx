import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { EditorData, EditorParams, EditorSource } from '@/hooks/editor/editorSource';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import {
  createProviderForm,
  parseProviderForm,
  PROVIDER_FORM_SCHEMAS,
  type ProviderForm,
  validateProviderForm,
} from '@/lib/providers/providerForm';
import {
  deleteProvider,
  findOrAddFacility,
  getChildType,
  listAncestorNames,
  listProviders,
  type Provider,
  type ProviderType,
  saveProvider,
} from '@/lib/providers/providers';
import type { SqlReader } from '@/services/database';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

/**
 * `parentId` adds a facility or a staff member, and `type=staff` adds the latter to an institution.
 * Without any parameter, adds an institution.
 */
type ProviderParams = EditorParams & { parentId?: string; type?: ProviderType };

interface ProviderEditorData extends EditorData<ProviderForm> {
  parentId: string | null;
  isInInstitution: boolean;
  provider: Provider | null;
  ancestorNames: string[];
}

async function readProviderEditor(
  reader: SqlReader,
  params: ProviderParams,
): Promise<ProviderEditorData | null> {
  const providers = await listProviders(reader);
  const provider = providers.find(({ id }) => id === params.id) ?? null;
  const parent = providers.find(({ id }) => id === params.parentId);
  const type = provider?.type ?? getChildType(parent);
  if ((params.id && !provider) || (params.parentId && !parent) || !type) return null;

  const isInInstitution = parent?.type === 'institution';
  const parentId = provider?.parentId ?? parent?.id ?? null;
  return {
    recordId: provider?.id ?? null,
    parentId,
    savedValues: createProviderForm(
      isInInstitution && params.type === 'staff' ? 'staff' : type,
      provider,
    ),
    isInInstitution,
    provider,
    ancestorNames: listAncestorNames(providers, { parentId }),
  };
}

function ProviderEditor({ source }: { source: EditorSource<ProviderEditorData> }): ReactNode {
  const { recordId, provider, isInInstitution, parentId, ancestorNames } = source.data;
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const id = useRecordId(recordId);
  const editor = useEditor(source, {
    validate: (values) => validateProviderForm(t, values),
    async write(transaction, values) {
      const createdAt = provider?.createdAt ?? clock.getNow();
      const record = parseProviderForm(values, { id, parentId, createdAt });
      if (parentId && isInInstitution && values.type === 'staff') {
        const fallback = { id: createId(), name: t('providers.facility.defaultName'), createdAt };
        record.parentId = await findOrAddFacility(transaction, parentId, fallback);
      }
      await saveProvider(transaction, record);
    },
  });
  const { control } = editor.form;
  const type = useWatch({ control, name: 'type' });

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

export function ProviderEditorScreen(): ReactNode {
  const params = useLocalSearchParams<ProviderParams>();

  return (
    <EditorLoader
      type="provider"
      schemas={PROVIDER_FORM_SCHEMAS}
      params={params}
      read={(reader) => readProviderEditor(reader, params)}
    >
      {(source) => <ProviderEditor source={source} />}
    </EditorLoader>
  );
}
