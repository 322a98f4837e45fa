import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

/** Clears the home bar on a screen without a footer. */
export const CONTENT_BOTTOM_PADDING = 56;
const FLOATING_BUTTON_CLEARANCE = 96;

interface ScrollContentProps extends ScrollViewProps {
  hasFloatingButton?: boolean;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({
  hasFloatingButton = false,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[
        contentStyles.content,
        hasFloatingButton && { paddingBottom: FLOATING_BUTTON_CLEARANCE },
        contentContainerStyle,
      ]}
    />
  );
}

export const contentStyles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: CONTENT_BOTTOM_PADDING,
    gap: spacing.md,
  },
});
