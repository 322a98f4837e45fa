import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@/hooks/database/useQuery';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Renders the loading or error state of `result`, and nothing once it has loaded. */
export function QueryFallback({ result }: { result: QueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();

  if (result.status === 'loaded') return null;
  if (result.status === 'loading') return <LoadingState />;
  return (
    <ErrorState
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
      onRetry={result.retry}
    />
  );
}
