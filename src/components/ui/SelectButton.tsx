import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openDialog } from '@/stores/dialogStore';

import { Button } from './Button';
import { OptionsDialog, type OptionsDialogProps } from './dialog/OptionsDialog';

/** Shows the selected option, and opens an `OptionsDialog` with the same props. */
export function SelectButton<Value>(
  props: OptionsDialogProps<Value> & { value: Value },
): ReactNode {
  const label = props.getLabel(props.value);

  return (
    <Button
      variant="text"
      icon="chevron-down"
      label={label}
      aria-label={`${label}, ${props.title}`}
      onPress={() => openDialog(<OptionsDialog {...props} />)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row-reverse' } });
