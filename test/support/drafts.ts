import { saveDraft } from '@/lib/database/drafts';

export function storeDraft(device, { type, values }) {
  return device.services.database.runTransaction((transaction) =>
    saveDraft(transaction, `${type}:new`, values),
  );
}
