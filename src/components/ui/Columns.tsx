import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { spacing } from '@/theme/metrics';

/** Lays its children out in equal columns, or stacks them when the text is large. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={!isLargeText && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
