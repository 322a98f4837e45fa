import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogButton } from '../ui/dialog/DialogButton';
import { DeleteButton } from '../ui/form/DeleteButton';
import type { FieldProps } from '../ui/form/FormField';
import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';

interface ArchiveFieldsProps extends FieldProps<boolean> {
  /** Null while the item cannot be deleted. */
  deletion: ComponentProps<typeof DeleteButton> | null;
  saveRecord: () => Promise<void>;
}

/** The end of an item's editor: the archive switch, and a deletion that offers archiving instead. */
export function ArchiveFields({ deletion, saveRecord, ...field }: ArchiveFieldsProps): ReactNode {
  const { t } = useTranslation();

  function archiveItem(): void {
    field.onChange(true);
    void saveRecord();
  }

  return (
    <>
      <Surface isList>
        <SwitchRow {...field} title={t('logs.archive')} subtitle={t('logs.archiveHint')} />
      </Surface>
      {deletion && (
        <DeleteButton {...deletion}>
          <DialogButton variant="outlined" label={t('logs.archive')} onPress={archiveItem} />
        </DeleteButton>
      )}
    </>
  );
}
