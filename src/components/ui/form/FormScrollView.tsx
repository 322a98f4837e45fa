import { createContext, type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/metrics';

import { InputLockContext } from '../InputBox';
import { contentStyles } from '../screen/ScrollContent';

/** Scrolls the form to a field that has an error. */
export const ScrollToFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FormScrollViewProps extends PropsWithChildren {
  isLocked: boolean;
  /** The footer rides on the keyboard, so the focused field has to clear both. */
  footerHeight: number;
}

export function FormScrollView({
  isLocked,
  footerHeight,
  children,
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(Infinity);

  const scrollToField = useCallback((field: View | null) => {
    if (!contentRef.current) return;
    field?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const topOffset = y - spacing.lg;
      // A field that is taller than the viewport shows its end, where its error is.
      const bottomOffset = y + height + spacing.sm - viewportHeightRef.current;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, topOffset, bottomOffset), animated: false });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + spacing.lg}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[contentStyles.content, isLocked && styles.locked]}
      >
        <ScrollToFieldContext value={scrollToField}>
          <InputLockContext value={isLocked}>{children}</InputLockContext>
        </ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
