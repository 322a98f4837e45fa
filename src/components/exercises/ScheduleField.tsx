import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SCHEDULE_OPTIONS } from '@/lib/exercises/exerciseForm';
import { openDialog } from '@/stores/dialogStore';

import { OptionsDialog } from '../ui/dialog/OptionsDialog';
import type { FieldProps } from '../ui/form/FormField';
import { ListRow } from '../ui/ListRow';

interface ScheduleFieldProps extends FieldProps<number | null> {
  name: keyof typeof SCHEDULE_OPTIONS;
}

export function ScheduleField({ name, value, onChange }: ScheduleFieldProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`exercises.fields.${name}`);
  const getLabel = (count: number | null): string =>
    count === null ? t('exercises.notSet') : t(`exercises.schedule.${name}`, { count });

  return (
    <ListRow
      title={title}
      subtitle={getLabel(value)}
      onPress={() =>
        openDialog(
          <OptionsDialog
            title={title}
            options={[null, ...SCHEDULE_OPTIONS[name]]}
            getLabel={getLabel}
            value={value}
            onSelect={onChange}
          />,
        )
      }
    />
  );
}
