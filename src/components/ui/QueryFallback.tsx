import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Renders the loading or error state of `result`, and nothing once it has loaded. */
export function QueryFallback({ result }: { result: UseQueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();

  if (result.isSuccess) return null;
  if (result.isPending) return <LoadingState />;
  return (
    <ErrorState
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
      onRetry={() => void result.refetch()}
    />
  );
}
