import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';

interface StepperRowProps extends PropsWithChildren {
  previousLabel: string;
  nextLabel: string;
  hasPrevious?: boolean;
  hasNext: boolean;
  onStep: (step: 1 | -1) => void;
}

/** A title between a previous and a next button. */
export function StepperRow({
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext,
  onStep,
  children,
}: StepperRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={styles.title}>{children}</View>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
