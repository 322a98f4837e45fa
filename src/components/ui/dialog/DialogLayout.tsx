import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useServices } from '@/context/ServicesProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { closeDialog } from '@/stores/dialogStore';
import { spacing } from '@/theme/metrics';

import { Button } from '../Button';
import { ThemedText } from '../ThemedText';

interface DialogLayoutProps extends PropsWithChildren {
  title: string;
  message?: string;
  cancelLabel?: string;
}

export function DialogLayout({
  title,
  message,
  cancelLabel,
  children,
}: DialogLayoutProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { screenReader } = useServices();
  const isLargeText = useIsLargeText();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    if (titleRef.current) screenReader.moveFocus(titleRef.current);
  }, [screenReader]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={closeDialog}
      style={[styles.dialog, { backgroundColor: colors.surface }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View
          ref={titleRef}
          accessible
          accessibilityRole="header"
          tabIndex={-1}
          style={styles.title}
        >
          <ThemedText variant={isLargeText ? 'bodyStrong' : 'heading'}>{title}</ThemedText>
        </View>
        {message !== undefined && (
          <ThemedText variant={isLargeText ? 'secondary' : 'body'} color="textMuted">
            {message}
          </ThemedText>
        )}
        {children}
        <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={closeDialog} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, borderRadius: 28, overflow: 'hidden' },
  content: { padding: 20, paddingTop: spacing.xl, paddingBottom: spacing.md, gap: spacing.md },
  title: { outlineWidth: 0, outlineStyle: 'solid' },
});
