import type { ReactNode } from 'react';

import { getChildType, listAncestorNames, listProviders } from '@/lib/providers/providers';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { ProviderEditor, type ProviderEditorProps } from './ProviderEditor';

interface ProviderEditorScreenProps {
  id?: string;
  /** Given instead of `id` to add a facility or staff member. With neither, adds an institution. */
  parentId?: string;
}

export function ProviderEditorScreen({ id, parentId }: ProviderEditorScreenProps): ReactNode {
  const read = async (reader: SqlReader): Promise<ProviderEditorProps | null> => {
    const providers = await listProviders(reader);
    const provider = providers.find((candidate) => candidate.id === id) ?? null;
    const parent = providers.find((candidate) => candidate.id === parentId);
    const type = provider?.type ?? getChildType(parent);
    if ((id && !provider) || (parentId && !parent) || !type) return null;

    const parentReference = { parentId: provider?.parentId ?? parent?.id ?? null };
    return {
      provider,
      type,
      ...parentReference,
      ancestorNames: listAncestorNames(providers, parentReference),
    };
  };

  return (
    <RecordLoader queryKey={['providerEditor', id, parentId]} read={read}>
      {(props) => <ProviderEditor {...props} />}
    </RecordLoader>
  );
}
