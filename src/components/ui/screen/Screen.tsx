import { useNavigation } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { guardLastTouch } from '@/stores/touchGuardStore';
import { spacing } from '@/theme/metrics';

import { ScreenBody } from './ScreenBody';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  onFooterLayout?: ViewProps['onLayout'];
  /** For tab screens, whose tab bar already covers the bottom inset. */
  floatingButton?: ReactNode;
}

export function Screen({
  header,
  footer,
  onFooterLayout,
  floatingButton,
  children,
}: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isBottomInsetApplied = Boolean(footer || floatingButton);

  // The touch that opens or closes a screen leaves the finger over another control. A prefetched
  // screen mounts without focus, and gets a new `navigation` when it opens.
  useLayoutEffect(() => {
    if (!navigation.isFocused()) return;
    guardLastTouch();
    return guardLastTouch;
  }, [navigation]);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header}
      <ScreenBody
        floatingButton={!isLargeText && floatingButton}
        bottomInset={isBottomInsetApplied ? 0 : insets.bottom}
      >
        {children}
      </ScreenBody>
      {isLargeText && Boolean(floatingButton) && (
        <View style={[styles.footer, styles.buttonBar, { borderColor: colors.border }]}>
          {floatingButton}
        </View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView
          // The keyboard covers the home bar, so the bottom inset may slide under it.
          offset={{ opened: insets.bottom }}
          onLayout={onFooterLayout}
          style={[
            styles.footer,
            {
              backgroundColor: colors.background,
              borderColor: colors.border,
              paddingBottom: insets.bottom + spacing.md,
            },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
  },
  buttonBar: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
