import { CONTEXTS, FACTORS, SENSATIONS } from '@content/painOptions';
import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PainForm } from '@/lib/pain/painForm';

import { ChipGroup } from '../ui/ChipGroup';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { BodyAreasField } from './BodyAreasField';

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
      <Surface title={t('pain.sensationsTitle')}>
        <FormField control={control} name="sensations">
          {(field) => (
            <ChipGroup
              {...field}
              options={SENSATIONS}
              getLabel={(code) => t(`sensations.${code}`)}
            />
          )}
        </FormField>
      </Surface>
      <Surface title={t('pain.contextsTitle')}>
        <FormField control={control} name="contexts">
          {(field) => (
            <ChipGroup {...field} options={CONTEXTS} getLabel={(code) => t(`contexts.${code}`)} />
          )}
        </FormField>
        <FormTextInput
          control={control}
          name="contextOther"
          isLabelHidden
          label={t('pain.contextOtherLabel')}
          placeholder={t('pain.other')}
        />
      </Surface>
      <Surface title={t('pain.factorsTitle')}>
        <FormField control={control} name="factors">
          {(field) => (
            <ChipGroup {...field} options={FACTORS} getLabel={(code) => t(`factors.${code}`)} />
          )}
        </FormField>
        <FormTextInput
          control={control}
          name="factorOther"
          isLabelHidden
          label={t('pain.factorOtherLabel')}
          placeholder={t('pain.other')}
        />
      </Surface>
      <Surface title={t('common.note')}>
        <FormTextInput
          control={control}
          name="note"
          multiline
          isLabelHidden
          label={t('common.note')}
        />
      </Surface>
    </>
  );
});
