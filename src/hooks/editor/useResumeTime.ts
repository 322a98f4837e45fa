import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { FieldPathByValue, FieldPathValue, FieldValues } from 'react-hook-form';

import { useServices } from '@/context/ServicesProvider';
import type { Timestamp } from '@/lib/time/timestamp';

import { useAppStateChange } from '../shell/useAppStateChange';
import type { Editor } from './useEditor';

/**
 * Moves the time field `name` of an untouched record that `startsNow` to the present: when the app
 * resumes, and when the editor gets focus, which can be long after it was prefetched.
 */
export function useResumeTime<Values extends FieldValues>(
  { form, hasChanges }: Editor<Values>,
  name: FieldPathByValue<Values, Timestamp>,
  startsNow: boolean,
): void {
  const { clock } = useServices();

  const isFocused = useIsFocused();

  function updateTime(): void {
    if (startsNow && !hasChanges)
      form.resetField(name, {
        defaultValue: clock.getNow() as FieldPathValue<Values, typeof name>,
      });
  }

  const handleFocus = useEffectEvent(updateTime);
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
  useAppStateChange('active', updateTime);
}
