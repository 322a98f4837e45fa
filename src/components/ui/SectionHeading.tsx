import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { ThemedText } from './ThemedText';

/** A heading between cards. */
export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <ThemedText accessibilityRole="header" variant="heading" style={styles.heading}>
      {title}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.sm } });
