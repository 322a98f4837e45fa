import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { radius, spacing } from '@/theme/metrics';

import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const TABS = {
  index: { labelKey: 'tabs.today', icon: 'today' },
  exercises: { labelKey: 'tabs.exercises', icon: 'body' },
  report: { labelKey: 'tabs.report', icon: 'stats-chart' },
  settings: { labelKey: 'tabs.settings', icon: 'settings' },
} as const;

/** The largest scale at which the four labels fit across a 320 pt screen. */
const LABEL_MAX_FONT_SCALE = 1.4;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[
        styles.bar,
        { backgroundColor: colors.secondaryTinted, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof typeof TABS];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';

        return (
          <Touchable
            key={route.key}
            // iOS has no tab trait. VoiceOver reads a button inside a tab bar as a tab.
            accessibilityRole={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={isSelected}
            aria-label={t(labelKey)}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={[styles.tab, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.surface }]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={22} />
            </View>

            <ThemedText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {t(labelKey)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  equalWidth: { flexBasis: 0 },
  indicator: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    overflow: 'hidden',
  },
});
