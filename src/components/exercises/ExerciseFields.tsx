import { type ReactNode, useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExerciseForm } from '@/lib/exercises/exerciseForm';
import type { ExerciseTextField } from '@/lib/exercises/exercises';

import { Banner } from '../ui/Banner';
import { Columns } from '../ui/Columns';
import { DividedList } from '../ui/DividedList';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { ScheduleField } from './ScheduleField';
import { TaughtByField } from './TaughtByField';

/** No field has a placeholder: an example could be read as a suggestion. */
export function ExerciseFields({ form }: { form: UseFormReturn<ExerciseForm> }): ReactNode {
  const { t } = useTranslation();
  const hasPhoto = useWatch({ control: form.control, name: 'photoPaths' }).length > 0;

  // A photo makes the instructions optional, which resolves their error.
  useEffect(() => {
    if (hasPhoto && form.getFieldState('instructions').invalid) void form.trigger('instructions');
  }, [form, hasPhoto]);

  function renderText(name: ExerciseTextField, options?: { multiline: boolean }): ReactNode {
    const label = t(`exercises.fields.${name}`);
    return <FormTextInput control={form.control} name={name} label={label} {...options} />;
  }

  return (
    <>
      <Banner message={t('exercises.banner')} />
      <Surface>
        {renderText('name')}
        {renderText('instructions', { multiline: true })}
        <Columns>
          {renderText('repetitions')}
          {renderText('sets')}
        </Columns>
        {renderText('precautions', { multiline: true })}
        <TaughtByField form={form} />
      </Surface>
      <Surface isList title={t('exercises.fields.schedule')}>
        <DividedList>
          {(['timesPerDay', 'daysPerWeek'] as const).map((name) => (
            <FormField key={name} control={form.control} name={name}>
              {(field) => <ScheduleField {...field} name={name} />}
            </FormField>
          ))}
        </DividedList>
      </Surface>
    </>
  );
}
