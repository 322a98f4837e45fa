import type { FieldPathByValue, FieldValues } from 'react-hook-form';

import { useServices } from '@/context/ServicesProvider';
import type { Timestamp } from '@/lib/time/timestamp';

import { useAppStateChange } from '../shell/useAppStateChange';
import type { Editor } from './useEditor';

/** On resume, moves the time field `name` of an untouched record that `startsNow` to the present. */
export function useResumeTime<Values extends FieldValues>(
  { form, hasChanges }: Editor<Values>,
  name: FieldPathByValue<Values, Timestamp>,
  startsNow: boolean,
): void {
  const { clock } = useServices();

  useAppStateChange('active', () => {
    if (startsNow && !hasChanges) form.reset({ ...form.getValues(), [name]: clock.getNow() });
  });
}
