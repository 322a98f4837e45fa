import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { Transaction } from '@/services/database';
import { showToast, withdrawUndo } from '@/stores/toastStore';

export type WriteTask = (transaction: Transaction) => Promise<void>;

interface Confirmation {
  message: string;
  undo?: WriteTask;
}

/** Returns a function that runs a write outside an editor and reports the result in a toast. */
export function useWrite(): (task: WriteTask, confirmation?: Confirmation) => Promise<void> {
  const { t } = useTranslation();
  const { database, logError } = useServices();

  return async function runWrite(task: WriteTask, confirmation?: Confirmation): Promise<void> {
    withdrawUndo();
    try {
      await database.runTransaction(task);
    } catch (error) {
      logError('write', error);
      const action = { label: t('common.retry'), onPress: () => runWrite(task, confirmation) };
      showToast({ message: t('errors.actionFailed'), action });
      return;
    }
    if (confirmation) {
      const { message, undo } = confirmation;
      showToast({
        message,
        action: undo && { label: t('common.undo'), onPress: () => runWrite(undo), isUndo: true },
      });
    }
  };
}
