import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/ServicesProvider';
import { deleteDraft, type DraftKey, saveDraft } from '@/lib/database/drafts';

import { useAppStateChange } from '../shell/useAppStateChange';

const DRAFT_DELAY_MS = 400;

export interface DraftWriter {
  /** Stores the current values, or deletes the draft when they equal the saved ones. */
  syncDraft: () => Promise<void>;
  /** While paused, nothing is written, so that a late write cannot recreate a deleted draft. */
  setIsPaused: (isPaused: boolean) => void;
}

/** Mirrors `form` into the draft `key` after each change and when the app leaves the screen. */
export function useDraftWriter<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  key: DraftKey | undefined,
  savedValues: Values,
): DraftWriter {
  const { database } = useServices();
  const isPaused = useRef(false);

  async function storeValues(values: Values | null): Promise<void> {
    if (key === undefined || isPaused.current) return;
    await database
      .runTransaction((transaction) =>
        values ? saveDraft(transaction, key, values) : deleteDraft(transaction, key),
      )
      // The values are still in the form, and Save reports a database that keeps failing.
      .catch(() => undefined);
  }

  function syncDraft(): Promise<void> {
    const values = form.getValues();
    return storeValues(JSON.stringify(values) === JSON.stringify(savedValues) ? null : values);
  }

  const syncLatestDraft = useEffectEvent(syncDraft);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(() => syncLatestDraft(), DRAFT_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      if (timer === undefined) return;
      // The last change may have reverted an earlier one, whose draft must not come back.
      clearTimeout(timer);
      void syncLatestDraft();
    };
  }, [form]);

  useAppStateChange('background', () => {
    if (form.formState.isDirty) void syncDraft();
  });

  return {
    syncDraft,
    setIsPaused: (value) => {
      isPaused.current = value;
    },
  };
}
