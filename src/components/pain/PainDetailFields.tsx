import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PainForm } from '@/lib/pain/painForm';
import { OPTION_GROUPS } from '@/lib/pain/painOptions';

import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { BodyAreasField } from './BodyAreasField';
import { OptionChips } from './OptionChips';

/** The optional fields. Memoized so that dragging the score does not render them again. */
export const PainDetailFields = memo(function PainDetailFields({
  control,
}: {
  control: Control<PainForm>;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FormField control={control} name="bodyAreas">
        {(field) => <BodyAreasField {...field} />}
      </FormField>
      {OPTION_GROUPS.map(({ name, otherField }) => (
        <Surface key={name} title={t(`pain.${name}Title`)}>
          <FormField control={control} name={name}>
            {(field) => <OptionChips {...field} group={name} />}
          </FormField>
          {otherField && (
            <FormTextInput
              control={control}
              name={otherField}
              isLabelHidden
              label={t(`pain.${otherField}Label`)}
              placeholder={t('pain.other')}
            />
          )}
        </Surface>
      ))}
      <Surface title={t('common.note')}>
        <FormTextInput
          control={control}
          name="note"
          multiline
          isLabelHidden
          label={t('common.note')}
          placeholder={t('pain.noteHint')}
        />
      </Surface>
    </>
  );
});
