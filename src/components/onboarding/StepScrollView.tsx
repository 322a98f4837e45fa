import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/context/ColorsProvider';
import { guardLastTouch } from '@/stores/touchGuardStore';
import { spacing } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { CONTENT_BOTTOM_PADDING, ScrollContent } from '../ui/screen/ScrollContent';

/** The part of the viewport that a press scrolls by. The rest keeps the last lines in view. */
const SCROLL_RATIO = 0.8;

/**
 * Offers to scroll while the end of `children` is out of view. A step whose text just fills the
 * screen would otherwise look complete, with no way forward.
 */
export function StepScrollView({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const isEndHidden = contentHeight - offset - viewportHeight > CONTENT_BOTTOM_PADDING;

  function scrollDown(): void {
    // The step's own button can arrive under the finger.
    guardLastTouch();
    scrollRef.current?.scrollTo({ y: offset + viewportHeight * SCROLL_RATIO });
  }

  return (
    <>
      <ScrollContent
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollContent>
      {isEndHidden && (
        <View
          style={[
            styles.bar,
            {
              backgroundColor: colors.background,
              borderColor: colors.border,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <Button
            variant="text"
            icon="chevron-down"
            label={t('onboarding.readOn')}
            onPress={scrollDown}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // It lies over the content, which would otherwise jump when the bar leaves.
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
