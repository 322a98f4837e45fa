import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadingState } from './LoadingState';
import { SectionError } from './SectionError';

interface QuerySectionProps<Data> {
  /** Names the section in its error. */
  title: string;
  result: UseQueryResult<Data>;
  /** One spinner is enough for a screen, so only its first section has one. */
  hasSpinner?: boolean;
  children: (data: Data) => ReactNode;
}

/** A part of a screen with its own query, whose failure leaves the other parts usable. */
export function QuerySection<Data>({
  title,
  result,
  hasSpinner = false,
  children,
}: QuerySectionProps<Data>): ReactNode {
  if (result.isSuccess) return children(result.data);
  if (result.isError) return <SectionError title={title} onRetry={() => void result.refetch()} />;
  return hasSpinner && <LoadingState />;
}
