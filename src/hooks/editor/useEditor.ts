import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/ServicesProvider';
import { deleteDraft, type Draft } from '@/lib/database/drafts';
import { type FormErrors, listErrors } from '@/lib/forms/validation';
import type { Transaction } from '@/services/database';

import type { WriteTask } from '../database/useWrite';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { createResolver } from './createResolver';
import { type DraftWriter, useDraftWriter } from './useDraftWriter';

interface EditorOptions<Values> {
  savedValues: Values;
  /** Omitted by the editors that keep no draft. */
  draft?: Draft<Values>;
  validate: (values: Values) => FormErrors<Values>;
  write: (transaction: Transaction, values: Values) => Promise<void>;
  onSaved?: (values: Values) => void;
}

export interface Editor<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  draftWriter: DraftWriter;
  status: 'editing' | 'saveFailed' | 'deleteFailed' | 'closed';
  isBusy: boolean;
  hasChanges: boolean;
  isDraftRestored: boolean;
  saveRecord: () => Promise<void>;
  deleteRecord: (task: WriteTask) => Promise<void>;
  discardChanges: () => Promise<void>;
  /** Replaces a restored draft with the saved values. */
  resetForm: () => void;
}

/** The state of a form that writes one record. `EditorScreen` renders it. */
export function useEditor<Values extends FieldValues>(
  options: EditorOptions<Values>,
): Editor<Values> {
  const { draft, validate, write, onSaved } = options;
  const { database } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [savedValues] = useState(options.savedValues);
  const [status, setStatus] = useState<Editor<Values>['status']>('editing');
  const [isDraftRestored, setIsDraftRestored] = useState(Boolean(draft?.values));
  const form = useForm<Values>({
    defaultValues: (draft?.values ?? savedValues) as DefaultValues<Values>,
    resolver: createResolver(validate),
  });
  const draftWriter = useDraftWriter(form, draft?.key, savedValues);

  /** Runs `task` and deletes the draft in one transaction. Resolves to whether it committed. */
  async function commitTask(task?: WriteTask): Promise<boolean> {
    draftWriter.setIsPaused(true);
    try {
      await database.runTransaction(async (transaction) => {
        await task?.(transaction);
        if (draft) await deleteDraft(transaction, draft.key);
      });
      return true;
    } catch {
      draftWriter.setIsPaused(false);
      return false;
    }
  }

  async function saveValues(values: Values): Promise<void> {
    const isCommitted = await commitTask((transaction) => write(transaction, values));
    if (isCommitted) onSaved?.(values);
    setStatus(isCommitted ? 'closed' : 'saveFailed');
  }

  async function submitForm(): Promise<void> {
    const values = form.getValues();
    // handleSubmit renders every field again, which only invalid values need.
    if (listErrors(validate(values)).length > 0) await form.handleSubmit(saveValues)();
    else await saveValues(values);
  }

  return {
    form,
    draftWriter,
    status,
    isBusy: isRunning || status === 'closed',
    hasChanges: form.formState.isDirty || isDraftRestored,
    isDraftRestored,
    saveRecord: () => runTask(submitForm),
    deleteRecord: (task) =>
      runTask(async () => setStatus((await commitTask(task)) ? 'closed' : 'deleteFailed')),
    async discardChanges() {
      // A draft that cannot be deleted must not keep the user in the editor.
      await commitTask();
      setStatus('closed');
    },
    resetForm() {
      form.reset(savedValues);
      setIsDraftRestored(false);
      void draftWriter.syncDraft();
    },
  };
}
