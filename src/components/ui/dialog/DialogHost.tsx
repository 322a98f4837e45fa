import { usePathname } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';

import { useColors } from '@/context/ColorsProvider';
import { closeDialog, useDialogStore } from '@/stores/dialogStore';

import { Touchable } from '../Touchable';

const FADE_DURATION_MS = 150;

/**
 * Renders the open dialog over `children`. `coverScreen={false}` avoids a native modal, which on
 * iOS can freeze when it opens during a swipe, and blocks navigation until it has been dismissed.
 */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const dialog = useDialogStore((state) => state.dialog);
  const pathname = usePathname();

  // A deep link can replace the screen that a dialog belongs to.
  useEffect(closeDialog, [pathname]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {dialog && (
        <Modal
          isVisible
          coverScreen={false}
          animationIn="fadeIn"
          animationInTiming={FADE_DURATION_MS}
          backdropTransitionInTiming={FADE_DURATION_MS}
          customBackdrop={
            // Hidden from screen readers, which close the dialog with its Cancel button.
            <Touchable
              aria-hidden
              tabIndex={-1}
              onPress={closeDialog}
              style={[styles.fill, { backgroundColor: colors.scrim }]}
            />
          }
          backdropOpacity={0.6}
          onBackButtonPress={closeDialog}
          style={styles.modal}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.frame}>
            {dialog}
          </KeyboardAvoidingView>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { margin: 0 },
  frame: { flex: 1, pointerEvents: 'box-none' },
});
