import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { addCustomOption, CUSTOM_OPTION_LIMIT } from '@/lib/pain/customOptions';
import type { OptionCode, OptionGroupName } from '@/lib/pain/painOptions';

import { OptionLabelSheet } from './OptionLabelSheet';

interface AddOptionSheetProps {
  group: OptionGroupName;
  /** `code` is the new option, or the one that already had the label. */
  onAdded: (code: OptionCode) => void;
}

export function AddOptionSheet({ group, onAdded }: AddOptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId, database } = useServices();

  async function addOption(label: string): Promise<boolean> {
    const code = await database.runTransaction((transaction) =>
      addCustomOption(transaction, { id: createId(), group, label }),
    );
    if (code === null) return false;
    onAdded(code);
    return true;
  }

  return (
    <OptionLabelSheet
      title={t(`pain.${group}Title`)}
      message={t('options.addMessage')}
      placeholder={t(`options.hints.${group}`)}
      submitLabel={t('options.add')}
      saveLabel={addOption}
      refusalMessage={t('options.groupFull', { limit: CUSTOM_OPTION_LIMIT })}
    />
  );
}
