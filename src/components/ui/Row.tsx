import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

interface RowProps extends ViewProps {
  /** `wrap` flows the children onto more lines; `spread` also pushes them to both edges. */
  layout?: 'inline' | 'wrap' | 'spread';
}

export function Row({ layout = 'inline', style, ...viewProps }: RowProps): ReactNode {
  return <View {...viewProps} style={[styles.row, styles[layout], style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  inline: { gap: spacing.md },
  wrap: { flexWrap: 'wrap', gap: spacing.sm },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
