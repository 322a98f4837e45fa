import { randomUUID } from 'node:crypto';

import { saveDraft } from '@/lib/drafts/drafts';

import { NOW } from './records';

export function storeDraft(device, fields) {
  const draft = {
    id: randomUUID(),
    recordId: null,
    parentId: null,
    baseValues: null,
    updatedAt: NOW,
    ...fields,
  };
  return device.services.database.runTransaction((transaction) => saveDraft(transaction, draft));
}
