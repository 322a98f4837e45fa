import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';

import { Row } from '../Row';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;

/** Each screen has one, so that the toast sits above that screen's own buttons. */
export function ToastHost(): ReactNode {
  const colors = useColors();
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    <Row
      layout="spread"
      style={[styles.toast, !action && styles.passive, { backgroundColor: colors.text }]}
    >
      <ThemedText variant="secondary" color="background" style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <Touchable
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <ThemedText variant="bodyStrong" color="background" style={styles.action}>
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: { paddingHorizontal: spacing.lg, borderRadius: radius.button },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: 14 },
  action: { textDecorationLine: 'underline' },
});
