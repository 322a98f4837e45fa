import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProAction } from '@/hooks/pro/useProAction';
import type { QuestionForm } from '@/lib/questions/questionForm';
import { isFavouriteText, type QuestionTemplate } from '@/lib/questions/templates';
import { useIsPro } from '@/stores/settingsStore';

import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';

interface QuestionTextFieldsProps {
  form: UseFormReturn<QuestionForm>;
  templates: QuestionTemplate[];
  autoFocus: boolean;
}

/** Until the user sets the favourite switch, it shows whether the typed text is a favourite. */
export function QuestionTextFields({
  form,
  templates,
  autoFocus,
}: QuestionTextFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  // A restored draft can already hold the user's choice.
  const [isSwitchSet, setIsSwitchSet] = useState(
    () => form.getValues('isFavourite') !== isFavouriteText(templates, form.getValues('text')),
  );

  function setFavourite(isFavourite: boolean): void {
    setIsSwitchSet(true);
    form.setValue('isFavourite', isFavourite, { shouldDirty: true });
  }

  function syncSwitch(text: string): void {
    if (isSwitchSet) return;
    form.setValue('isFavourite', isFavouriteText(templates, text), { shouldDirty: true });
  }

  const keepAsFavourite = useProAction('questions', () => setFavourite(true));

  return (
    <Surface>
      <FormTextInput
        control={form.control}
        name="text"
        multiline
        autoFocus={autoFocus}
        label={t('questions.text')}
        onChangeText={syncSwitch}
      />
      <FormField control={form.control} name="isFavourite">
        {({ value }) =>
          isPro ? (
            <SwitchRow title={t('templates.keep')} value={value} onChange={setFavourite} />
          ) : (
            <ListRow
              title={t('templates.keep')}
              actionLabel={t('pro.badge')}
              onPress={keepAsFavourite}
            />
          )
        }
      </FormField>
    </Surface>
  );
}
