import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText, useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import { spacing } from '@/theme/metrics';

interface ColumnsProps extends PropsWithChildren {
  /** For children with a few characters each, which stack only when the text is very large. */
  isCompact?: boolean;
}

/** Lays its children out in equal columns, or stacks them when the text is large. */
export function Columns({ isCompact = false, children }: ColumnsProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isVeryLargeText = useIsVeryLargeText();
  const isStacked = isCompact ? isVeryLargeText : isLargeText;

  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={!isStacked && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { columnGap: spacing.sm, rowGap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
