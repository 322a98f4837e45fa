import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { listProviders } from '@/lib/providers/providers';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { Surface } from '../ui/Surface';
import { ProviderTree } from './ProviderTree';

export function ProvidersScreen(): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery({ key: ['providers'], read: listProviders });
  const providers = result.data ?? [];

  return (
    <Screen
      header={<ScreenHeader title={t('providers.title')} />}
      footer={
        <Button
          icon="add"
          label={t('providers.institution.add')}
          onPress={() => router.navigate('/providers/edit')}
        />
      }
    >
      <ScrollContent>
        <QueryFallback result={result} />
        {result.data?.length === 0 && (
          <EmptyState title={t('providers.emptyTitle')} message={t('providers.emptyMessage')} />
        )}
        {providers
          .filter(({ type }) => type === 'institution')
          .map((institution) => (
            <Surface key={institution.id} isList>
              <ProviderTree provider={institution} providers={providers} />
            </Surface>
          ))}
      </ScrollContent>
    </Screen>
  );
}
