import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { closeDialog } from '@/stores/dialogStore';

import { DividedList } from '../DividedList';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { DialogLayout } from './DialogLayout';

export interface OptionsDialogProps<Value> extends PropsWithChildren {
  title: string;
  message?: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  getDescription?: (option: Value) => string;
  value: Value | undefined;
  onSelect: (option: Value) => void;
}

/** Single selection from a short list. */
export function OptionsDialog<Value>({
  options,
  getLabel,
  getDescription,
  value,
  onSelect,
  children,
  ...layoutProps
}: OptionsDialogProps<Value>): ReactNode {
  return (
    <DialogLayout placement="sheet" actions={children} {...layoutProps}>
      <View accessibilityRole="radiogroup" aria-label={layoutProps.title}>
        <DividedList>
          {options.map((option, index) => (
            <ListRow
              key={index}
              accessibilityRole="radio"
              aria-checked={option === value}
              title={getLabel(option)}
              subtitle={getDescription?.(option)}
              trailing={
                option === value ? (
                  <Icon name="checkmark-circle" color="primary" />
                ) : (
                  <Icon name="ellipse-outline" color="controlBorder" />
                )
              }
              onPress={() => {
                closeDialog();
                onSelect(option);
              }}
            />
          ))}
        </DividedList>
      </View>
    </DialogLayout>
  );
}
