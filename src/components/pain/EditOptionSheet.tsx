import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useWrite } from '@/hooks/database/useWrite';
import {
  removeCustomOption,
  renameCustomOption,
  saveCustomOptions,
} from '@/lib/pain/customOptions';
import type { CustomOption } from '@/lib/pain/painOptions';

import { DialogButton } from '../ui/dialog/DialogButton';
import { OptionLabelSheet } from './OptionLabelSheet';

export function EditOptionSheet({ option }: { option: CustomOption }): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const runWrite = useWrite();

  async function renameOption(label: string): Promise<boolean> {
    const result = await database.runTransaction((transaction) =>
      renameCustomOption(transaction, option, label),
    );
    return result !== 'duplicate';
  }

  function removeOption(): Promise<void> {
    return runWrite((transaction) => removeCustomOption(transaction, option.id), {
      message: t('options.removed', { label: option.label }),
      undo: (transaction) => saveCustomOptions(transaction, [option]),
    });
  }

  return (
    <OptionLabelSheet
      title={t('options.editTitle')}
      message={t('options.editMessage')}
      initialLabel={option.label}
      submitLabel={t('common.save')}
      saveLabel={renameOption}
      refusalMessage={t('options.duplicate')}
    >
      <DialogButton
        variant="outlined"
        tone="danger"
        label={t('options.remove')}
        onPress={removeOption}
      />
    </OptionLabelSheet>
  );
}
