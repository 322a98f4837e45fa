import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/context/ColorsProvider';
import { useServices } from '@/context/ServicesProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { closeDialog } from '@/stores/dialogStore';
import { radius, spacing } from '@/theme/metrics';

import { Button } from '../Button';
import { ThemedText } from '../ThemedText';

interface DialogLayoutProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Buttons that stay in view above Cancel, while the rest scrolls. */
  actions?: ReactNode;
  cancelLabel?: string;
  /** A choice opens as a `sheet`, within reach of a thumb. A confirmation stays in the `center`. */
  placement?: 'center' | 'sheet';
}

export function DialogLayout({
  title,
  message,
  actions,
  cancelLabel,
  placement = 'center',
  children,
}: DialogLayoutProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { screenReader } = useServices();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const isSheet = placement === 'sheet';
  const titleRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (titleRef.current) screenReader.moveFocus(titleRef.current);
  }, [screenReader]);

  return (
    <View
      style={[
        styles.frame,
        { marginTop: insets.top },
        isSheet ? styles.sheetFrame : [styles.centerFrame, { marginBottom: insets.bottom }],
      ]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={closeDialog}
        style={[
          styles.dialog,
          { backgroundColor: colors.surface },
          isSheet && [styles.sheet, { paddingBottom: insets.bottom }],
        ]}
      >
        {/* Content that ends at a row's edge looks complete, so the scroll bar is shown. */}
        <ScrollView
          ref={scrollRef}
          persistentScrollbar
          onLayout={() => scrollRef.current?.flashScrollIndicators()}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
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
        </ScrollView>
        <View style={styles.actions}>
          {actions}
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={closeDialog} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  centerFrame: { justifyContent: 'center', padding: spacing.lg },
  sheetFrame: { justifyContent: 'flex-end', paddingTop: spacing.lg },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  dialog: { flexShrink: 1, borderRadius: radius.dialog, overflow: 'hidden' },
  content: { padding: 20, paddingTop: spacing.xl, paddingBottom: spacing.sm, gap: spacing.md },
  actions: { paddingHorizontal: 20, paddingVertical: spacing.sm, gap: spacing.sm },
  title: { outlineWidth: 0, outlineStyle: 'solid' },
});
