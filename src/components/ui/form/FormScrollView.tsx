import { createContext, type PropsWithChildren, type ReactNode, useMemo, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { InputLockContext } from '../InputBox';
import { ScrollContent } from '../screen/ScrollContent';

interface FormScroller {
  scrollToField: (field: View | null) => void;
  /** The focused field is scrolled into view again when the keyboard resizes the form. */
  setFocusedField: (field: View | null) => void;
}

export const FormScrollerContext = createContext<FormScroller | null>(null);

export function FormScrollView({
  isLocked,
  children,
}: PropsWithChildren<{ isLocked: boolean }>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);

  const scroller = useMemo<FormScroller>(
    () => ({
      scrollToField(field) {
        if (!contentRef.current) return;
        field?.measureLayout(contentRef.current, (_x, y) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y - spacing.lg), animated: false }),
        );
      },
      setFocusedField(field) {
        focusedField.current = field;
      },
    }),
    [],
  );

  return (
    <ScrollContent
      ref={scrollViewRef}
      onLayout={() => scroller.scrollToField(focusedField.current)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, isLocked && styles.locked]}
      >
        <FormScrollerContext value={scroller}>
          <InputLockContext value={isLocked}>{children}</InputLockContext>
        </FormScrollerContext>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
});
