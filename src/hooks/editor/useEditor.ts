import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/ServicesProvider';
import { mergeEdits, restoreDraft } from '@/lib/drafts/mergeEdits';
import { SaveRefusedError } from '@/lib/forms/SaveRefusedError';
import type { FormErrors } from '@/lib/forms/validation';
import type { DatabaseQuery } from '@/lib/queries/databaseQuery';
import type { Transaction } from '@/services/database';
import { withdrawUndo } from '@/stores/toastStore';
import { guardLastTouch } from '@/stores/touchGuardStore';

import { usePrefetch } from '../database/usePrefetch';
import type { WriteTask } from '../database/useWrite';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { createResolver } from './createResolver';
import type { EditorData, EditorSource } from './editorSource';
import { type DraftWriter, useDraftWriter } from './useDraftWriter';

interface EditorOptions<Data extends EditorData<FieldValues>, Values = Data['savedValues']> {
  validate: (values: Values) => FormErrors<Values>;
  /** `current` is the editor's data as read again within `transaction`. */
  write: (transaction: Transaction, values: Values, current: Data) => Promise<void>;
  /** The query that shows the record on Today. It runs first, so that closing reveals the record. */
  getListQuery?: (values: Values) => DatabaseQuery;
  /** Called once the editor has closed. */
  onSaved?: (values: Values) => void;
}

export type EditorErrorCode = 'saveFailed' | 'deleteFailed' | SaveRefusedError['reason'];

export interface Editor<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  draftWriter: DraftWriter;
  errorCode: EditorErrorCode | null;
  /** Set when the editor is done. `EditorScreen` then leaves, and calls `onClosed`. */
  closing: { onClosed?: () => void } | null;
  /** True during a write and after closing, when the form is locked. */
  isBusy: boolean;
  hasChanges: boolean;
  isDraftRestored: boolean;
  /** After a `conflict` has been shown, the next call replaces the newer values. */
  saveRecord: () => Promise<void>;
  deleteRecord: (task: WriteTask) => Promise<void>;
  discardChanges: () => Promise<void>;
  closeWithDraft: () => Promise<void>;
}

/** The state of a form that writes one record. `EditorScreen` renders it. */
export function useEditor<Data extends EditorData<FieldValues>>(
  source: EditorSource<Data>,
  { validate, write, getListQuery, onSaved }: EditorOptions<Data>,
): Editor<Data['savedValues']> {
  type Values = Data['savedValues'];
  const { type, schemas, read, data, draft } = source;
  const { recordId, parentId = null } = data;
  const { logError } = useServices();
  const prefetch = usePrefetch();
  const { isRunning, runTask } = useExclusiveTask();
  const [opened] = useState(() => restoreDraft<Values>(schemas, data.savedValues, draft));
  const [errorCode, setErrorCode] = useState<EditorErrorCode | null>(null);
  const [closing, setClosing] = useState<Editor<Values>['closing']>(null);
  const form = useForm<Values>({
    defaultValues: opened.values as DefaultValues<Values>,
    resolver: createResolver(validate),
  });
  const baseValues = recordId === null ? null : opened.baseValues;
  const draftWriter = useDraftWriter(form, { type, recordId, parentId, baseValues }, draft?.id);

  async function writeValues(transaction: Transaction, values: Values): Promise<void> {
    const current = await read(transaction);
    if (!current) throw new SaveRefusedError('missing');
    if (baseValues === null) return write(transaction, values, current);

    if (current.recordId !== recordId) throw new SaveRefusedError('missing');
    const merged = mergeEdits(values, baseValues, current.savedValues);
    if (merged.hasConflict && errorCode !== 'conflict') throw new SaveRefusedError('conflict');
    return write(transaction, merged.values, current);
  }

  async function commitAndClose(
    task: WriteTask,
    failureCode: EditorErrorCode,
    onClosed?: () => void,
    listQuery?: DatabaseQuery,
  ): Promise<void> {
    withdrawUndo();
    try {
      await draftWriter.commitAndDeleteDraft(task);
      if (listQuery) await prefetch([listQuery], { replacesCached: true });
      setClosing({ onClosed });
    } catch (error) {
      void draftWriter.syncDraft();
      const isRefused = error instanceof SaveRefusedError;
      if (!isRefused) logError(`${type} editor ${failureCode}`, error);
      setErrorCode(isRefused ? error.reason : failureCode);
      // The second half of a double tap on Save must not confirm a conflict unread.
      guardLastTouch();
    }
  }

  function saveValues(values: Values): Promise<void> {
    return commitAndClose(
      (transaction) => writeValues(transaction, values),
      'saveFailed',
      () => onSaved?.(values),
      getListQuery?.(values),
    );
  }

  return {
    form,
    draftWriter,
    errorCode,
    closing,
    isBusy: isRunning || closing !== null,
    hasChanges: form.formState.isDirty || draft !== null,
    isDraftRestored: draft !== null,
    saveRecord: () => runTask(form.handleSubmit(saveValues)),
    deleteRecord: (task) => runTask(() => commitAndClose(task, 'deleteFailed')),
    discardChanges: () =>
      runTask(async () => {
        // A draft that cannot be deleted must not keep the user in the editor.
        await draftWriter
          .commitAndDeleteDraft(async () => undefined)
          .catch((error) => logError('deleteDraft', error));
        setClosing({});
      }),
    closeWithDraft: () =>
      runTask(async () => {
        if (await draftWriter.syncDraft()) setClosing({});
        else setErrorCode('saveFailed');
      }),
  };
}
