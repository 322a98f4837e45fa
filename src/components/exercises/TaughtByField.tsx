import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExerciseForm } from '@/lib/exercises/exerciseForm';
import type { Provider } from '@/lib/providers/providers';
import { useIsPro } from '@/stores/settingsStore';

import { StaffPicker } from '../providers/StaffPicker';
import { FormTextInput } from '../ui/form/FormTextInput';

/** Picking a staff member also fills the text, which outlives that member and a refund. */
export function TaughtByField({ form }: { form: UseFormReturn<ExerciseForm> }): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const staffId = useWatch({ control: form.control, name: 'staffId' });
  const [pickCount, setPickCount] = useState(0);

  function selectStaff(staff: Provider | null): void {
    form.setValue('staffId', staff?.id ?? null, { shouldDirty: true });
    if (staff) form.setValue('taughtByText', staff.name, { shouldDirty: true });
    setPickCount(pickCount + 1);
  }

  return (
    <>
      <FormTextInput
        key={pickCount}
        control={form.control}
        name="taughtByText"
        // Another name replaces the picked staff member. Without Pro that link is read-only.
        onChangeText={() => isPro && form.setValue('staffId', null, { shouldDirty: true })}
        label={t('exercises.fields.taughtByText')}
      />
      {isPro && <StaffPicker staffId={staffId} onSelect={selectStaff} />}
    </>
  );
}
