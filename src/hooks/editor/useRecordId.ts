import { useState } from 'react';

import { useServices } from '@/context/ServicesProvider';

/** Returns `savedId`, or one new id for the editor's lifetime, so that saving is idempotent. */
export function useRecordId(savedId: string | null): string {
  const { createId } = useServices();
  const [id] = useState(() => savedId ?? createId());
  return id;
}
