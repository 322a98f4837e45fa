import { type ReactNode, useState } from 'react';

import { usePainOptions } from '@/hooks/pain/usePainOptions';
import { toggleItems } from '@/lib/forms/selection';
import type { OptionCode, OptionGroupName } from '@/lib/pain/painOptions';

import { Chip } from '../ui/Chip';
import type { FieldProps } from '../ui/form/FormField';
import { Row } from '../ui/Row';

interface OptionChipsProps extends FieldProps<OptionCode[]> {
  group: OptionGroupName;
}

export function OptionChips({ group, value, onChange }: OptionChipsProps): ReactNode {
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
    </Row>
  );
}
