import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePainOptions } from '@/hooks/pain/usePainOptions';
import { mergeItems, toggleItems } from '@/lib/forms/selection';
import type { OptionCode, OptionGroupName } from '@/lib/pain/painOptions';
import { openDialog } from '@/stores/dialogStore';

import { AddChip, Chip } from '../ui/Chip';
import type { FieldProps } from '../ui/form/FormField';
import { Row } from '../ui/Row';
import { AddOptionSheet } from './AddOptionSheet';

interface OptionChipsProps extends FieldProps<OptionCode[]> {
  group: OptionGroupName;
}

/** Memoized, because a submit renders every `FormField` twice. */
export const OptionChips = memo(function OptionChips({
  group,
  value,
  onChange,
}: OptionChipsProps): ReactNode {
  const { t } = useTranslation();
  // A removed option that the entry came with stays in view, so that deselecting it can be undone.
  const [initialValue] = useState(value);
  const options = usePainOptions()
    .filter((option) => option.group === group)
    .filter(({ code, isRemoved }) => !isRemoved || [...initialValue, ...value].includes(code));

  return (
    <Row layout="wrap">
      {options.map(({ code, label }) => (
        <Chip
          key={code}
          label={label}
          isSelected={value.includes(code)}
          onPress={() => onChange(toggleItems(value, [code]))}
        />
      ))}
      <AddChip
        label={t('options.add')}
        spokenLabel={t('options.addToGroup', { group: t(`pain.${group}Title`) })}
        onPress={() =>
          openDialog(
            <AddOptionSheet
              group={group}
              onAdded={(code) => onChange(mergeItems(value, [code]))}
            />,
          )
        }
      />
    </Row>
  );
});
