import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { PlumBranch } from './PlumBranch';
import { Surface } from './Surface';
import { ThemedText } from './ThemedText';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Replaces the plum branch. */
  icon?: IconName;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Surface style={styles.surface}>
      {icon ? (
        <IconBadge icon={icon} tone="primary" size={64} />
      ) : (
        <PlumBranch width={isLargeText ? 72 : 124} />
      )}
      <ThemedText accessibilityRole="header" variant="heading" align="center">
        {title}
      </ThemedText>
      <ThemedText variant="secondary" color="textMuted" align="center">
        {message}
      </ThemedText>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { alignItems: 'center', gap: 6, paddingVertical: 20 },
});
