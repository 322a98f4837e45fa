import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useScreenToast } from '@/hooks/ui/useScreenToast';
import { hideToast } from '@/stores/toastStore';
import { guardLastTouch } from '@/stores/touchGuardStore';
import { radius, spacing } from '@/theme/metrics';

import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

function dismissToast(): void {
  guardLastTouch();
  hideToast();
}

/** Each toast stays at the `edge` that was given when it opened. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const toast = useScreenToast();
  const [opened, setOpened] = useState({ toast, edge });
  if (opened.toast !== toast) setOpened({ toast, edge });
  if (!toast) return null;
  const { message, action } = toast;

  return (
    <View
      testID="toast"
      style={[styles.toast, styles[opened.edge], { backgroundColor: colors.text }]}
    >
      <Row layout="spread" style={styles.content}>
        <ThemedText variant="secondary" color="background" style={styles.message}>
          {message}
        </ThemedText>
        {action && (
          <Touchable
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <ThemedText variant="bodyStrong" color="background" style={styles.action}>
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </Row>
      <IconButton
        icon="close"
        color="background"
        label={t('common.dismiss')}
        onPress={dismissToast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { marginBottom: 'auto' },
  bottom: { marginTop: 'auto' },
  // No wider than its text and on the right, which leaves the check buttons of a list uncovered.
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingLeft: spacing.lg,
    borderRadius: radius.button,
  },
  content: { flexShrink: 1 },
  message: { flexShrink: 1, minWidth: 0, paddingVertical: spacing.md },
  action: { paddingVertical: spacing.sm, textDecorationLine: 'underline' },
});
