import { type ReactNode, useEffect, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import type { ExerciseForm } from '@/lib/exercises/exerciseForm';
import { listProviders, type Provider } from '@/lib/providers/providers';
import { useIsPro } from '@/stores/settingsStore';

import { StaffPicker } from '../providers/StaffPicker';
import { FormTextInput } from '../ui/form/FormTextInput';

/** Picking a staff member also fills the text, which outlives that member and a refund. */
export function TaughtByField({ form }: { form: UseFormReturn<ExerciseForm> }): ReactNode {
  const { t } = useTranslation();
  const [staffId, text] = useWatch({ control: form.control, name: ['staffId', 'taughtByText'] });
  const { data: providers } = useDatabaseQuery({ key: ['providers'], read: listProviders });
  const isPro = useIsPro();
  const staffName = isPro ? providers?.find(({ id }) => id === staffId)?.name : undefined;

  // The member can be renamed while this form, or its draft, holds the old name.
  useEffect(() => {
    if (staffName !== undefined && staffName !== form.getValues('taughtByText')) {
      form.resetField('taughtByText', { defaultValue: staffName });
    }
  }, [form, staffName]);

  // The input is uncontrolled, so it is remounted for a linked name. Typing removes the link.
  const linkedName = text === staffName ? text : null;
  const [input, setInput] = useState({ linkedName, key: 0 });
  if (linkedName !== input.linkedName) {
    setInput({ linkedName, key: linkedName === null ? input.key : input.key + 1 });
  }

  function selectStaff(staff: Provider | null): void {
    if (staff) form.setValue('taughtByText', staff.name, { shouldDirty: true });
    form.setValue('staffId', staff?.id ?? null, { shouldDirty: true });
  }

  return (
    <>
      <FormTextInput
        key={input.key}
        control={form.control}
        name="taughtByText"
        onChangeText={() => form.setValue('staffId', null, { shouldDirty: true })}
        label={t('exercises.fields.taughtByText')}
      />
      <StaffPicker staffId={staffId} onSelect={selectStaff} />
    </>
  );
}
