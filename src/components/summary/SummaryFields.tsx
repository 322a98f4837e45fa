import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SummaryTextField } from '@/lib/summary/daySummaries';
import {
  SUMMARY_RANGES,
  type SummaryForm,
  type SummaryNumberField,
} from '@/lib/summary/summaryForm';

import { Divider } from '../ui/Divider';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { NumberInput } from '../ui/NumberInput';
import { Surface } from '../ui/Surface';

export function SummaryFields({ control }: { control: Control<SummaryForm> }): ReactNode {
  const { t } = useTranslation();

  function renderNumber(
    name: SummaryNumberField,
    options: { hasStepButtons?: boolean; hint?: string } = {},
  ): ReactNode {
    return (
      <FormField control={control} name={name}>
        {({ value, onChange }, inputState) => (
          <NumberInput
            {...inputState}
            label={t(`summary.fields.${name}`)}
            hint={options.hint}
            stepRange={options.hasStepButtons ? SUMMARY_RANGES[name] : undefined}
            value={value}
            onChangeText={onChange}
          />
        )}
      </FormField>
    );
  }

  function renderText(name: SummaryTextField): ReactNode {
    return (
      <FormTextInput control={control} name={name} multiline label={t(`summary.fields.${name}`)} />
    );
  }

  return (
    <>
      <Surface title={t('summary.feelingsTitle')}>
        {renderNumber('fatigue', { hasStepButtons: true, hint: t('summary.scaleHint') })}
        {renderNumber('anxiety', { hasStepButtons: true, hint: t('summary.scaleHint') })}
        <Divider />
        {renderText('positives')}
        {renderText('concerns')}
      </Surface>
      <Surface title={t('summary.activityTitle')}>
        {renderNumber('steps')}
        {renderNumber('walkingMinutes')}
        {renderText('activityNotes')}
      </Surface>
      <Surface title={t('summary.troubleTitle')}>
        {renderNumber('falls', { hasStepButtons: true })}
        {renderText('fallNote')}
        {renderText('difficulties')}
      </Surface>
    </>
  );
}
