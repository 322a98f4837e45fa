import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/ServicesProvider';
import { deleteDraft, type Draft, saveDraft } from '@/lib/drafts/drafts';
import { listChangedFields } from '@/lib/drafts/mergeEdits';
import type { Transaction } from '@/services/database';

import { useAppStateChange } from '../shell/useAppStateChange';

/** Counted from the first unwritten change, so that continuous typing does not postpone it. */
const DRAFT_INTERVAL_MS = 1000;

export interface DraftWriter {
  /**
   * Stores the current values, or deletes the draft when every change has been reverted. Resolves
   * to false when the write failed.
   */
  syncDraft: () => Promise<boolean>;
  /** Runs `task` and deletes the draft in one transaction. After that, nothing more is written. */
  commitAndDeleteDraft: (task: (transaction: Transaction) => Promise<void>) => Promise<void>;
}

/** Mirrors `form` into a draft after each change, and when the app or the editor leaves the screen. */
export function useDraftWriter<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  metadata: Pick<Draft, 'type' | 'recordId' | 'parentId' | 'baseValues'>,
  restoredId: string | undefined,
): DraftWriter {
  const { database, clock, createId, logError } = useServices();
  const [id] = useState(() => restoredId ?? createId());
  const isPaused = useRef(false);
  const isInBackground = useRef(false);
  // A record can be saved without touching the drafts table, even when that table is damaged.
  const hasStoredDraft = useRef(restoredId !== undefined);

  async function deleteStoredDraft(transaction: Transaction): Promise<void> {
    if (hasStoredDraft.current) await deleteDraft(transaction, id);
  }

  async function syncDraft(): Promise<boolean> {
    const values = form.getValues();
    const isChanged = listChangedFields(values, form.formState.defaultValues as Values).length > 0;
    if (isPaused.current || !(isChanged || hasStoredDraft.current)) return true;

    try {
      await database.runTransaction(async (transaction) => {
        if (!isChanged && restoredId === undefined) return deleteStoredDraft(transaction);
        await saveDraft(transaction, { ...metadata, id, values, updatedAt: clock.getNow() });
        hasStoredDraft.current = true;
      });
      return true;
    } catch (error) {
      // The values are still in the form, and Save reports a database that keeps failing.
      logError('saveDraft', error);
      return false;
    }
  }

  const syncLatestDraft = useEffectEvent(syncDraft);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function flushChanges(): void {
      clearTimeout(timer);
      timer = undefined;
      void syncLatestDraft();
    }
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => {
        // Timers stop in the background, where the keyboard can still deliver its last text.
        if (isInBackground.current) flushChanges();
        else timer ??= setTimeout(flushChanges, DRAFT_INTERVAL_MS);
      },
    });
    return () => {
      unsubscribe();
      if (timer !== undefined) flushChanges();
    };
  }, [form]);

  // The iOS app switcher can end an inactive app with no time for a write in the background.
  useAppStateChange('inactive', () => void syncDraft());
  useAppStateChange('background', () => {
    isInBackground.current = true;
    void syncDraft();
  });
  useAppStateChange('active', () => {
    isInBackground.current = false;
  });

  return {
    syncDraft,
    async commitAndDeleteDraft(task) {
      isPaused.current = true;
      try {
        await database.runTransaction(async (transaction) => {
          await task(transaction);
          await deleteStoredDraft(transaction);
        });
      } catch (error) {
        isPaused.current = false;
        throw error;
      }
    },
  };
}
