import { NUMBER_UNITS } from '@content/numberUnits';
import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SummaryTextField } from '@/lib/summary/daySummaries';
import {
  parseNumberField,
  SUMMARY_RANGES,
  type SummaryForm,
  type SummaryNumberField,
} from '@/lib/summary/summaryForm';

import { Divider } from '../ui/Divider';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { NumberInput } from '../ui/NumberInput';
import { Surface } from '../ui/Surface';
import { ScoreField } from './ScoreField';

export function SummaryFields({ form }: { form: UseFormReturn<SummaryForm> }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const fallCount = parseNumberField('falls', useWatch({ control, name: 'falls' }));
  // Once the fall note has had text, it stays in view whatever the count.
  const [hasHadFallNote, setHasHadFallNote] = useState(form.getValues('fallNote') !== '');

  function handleFallNoteChange(): void {
    setHasHadFallNote(true);
    // Clearing the note resolves the count's error.
    if (form.getFieldState('falls').invalid) void form.trigger('falls');
  }

  function renderScore(name: 'fatigue' | 'anxiety'): ReactNode {
    return (
      <FormField control={control} name={name}>
        {(field, inputState) => <ScoreField {...field} name={name} inputState={inputState} />}
      </FormField>
    );
  }

  function renderNumber(name: SummaryNumberField, { hasStepButtons = false } = {}): ReactNode {
    return (
      <FormField control={control} name={name}>
        {({ value, onChange }, inputState) => (
          <NumberInput
            {...inputState}
            label={t(`summary.fields.${name}`)}
            stepRange={hasStepButtons ? SUMMARY_RANGES[name] : undefined}
            units={NUMBER_UNITS[name]}
            value={value}
            onChangeText={onChange}
          />
        )}
      </FormField>
    );
  }

  function renderText(name: SummaryTextField, onChangeText?: () => void): ReactNode {
    return (
      <FormTextInput
        control={control}
        name={name}
        multiline
        label={t(`summary.fields.${name}`)}
        placeholder={t(`summary.hints.${name}`)}
        onChangeText={onChangeText}
      />
    );
  }

  return (
    <>
      <Surface title={t('summary.feelingsTitle')}>
        {renderScore('fatigue')}
        {renderScore('anxiety')}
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
        {(Boolean(fallCount) || hasHadFallNote) && renderText('fallNote', handleFallNoteChange)}
        {renderText('difficulties')}
      </Surface>
    </>
  );
}
