import type { ReactNode } from 'react';

import { toggleItems } from '@/lib/forms/selection';

import { Chip } from './Chip';
import { Row } from './Row';

interface ChipGroupProps<Value> {
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value[];
  onChange: (value: Value[]) => void;
}

/** Multiple selection. */
export function ChipGroup<Value extends string>({
  options,
  getLabel,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row layout="wrap">
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={value.includes(option)}
          onPress={() => onChange(toggleItems(value, [option]))}
        />
      ))}
    </Row>
  );
}
