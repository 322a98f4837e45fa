import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Row } from '../Row';
import { ThemedText } from '../ThemedText';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The large title at the top of a tab's content. Its children are the actions beside it. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <Row layout="spread" style={styles.header}>
      <View style={styles.text}>
        <ThemedText accessibilityRole="header" variant="headline">
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="secondary" color="textMuted">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingTop: spacing.xs, columnGap: 0, rowGap: spacing.sm },
  text: { flexShrink: 1 },
});
