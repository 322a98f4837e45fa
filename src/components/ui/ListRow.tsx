import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  /** Cuts a longer subtitle, whose full text a press must then show. */
  subtitleLineCount?: number;
  /** Decorative, and omitted when very large text needs the width. */
  icon?: IconName;
  color?: ColorName;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron. Null leaves the space empty. */
  trailing?: ReactNode;
  /** Replaces the chevron with a word that says what a press does. */
  actionLabel?: string;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  color,
  iconColor = color ?? 'primary',
  leading,
  trailing,
  actionLabel,
  style,
  children,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isVeryLargeText = useIsVeryLargeText();
  const action = actionLabel !== undefined && (
    <ThemedText variant="bodyStrong" color="primary">
      {actionLabel}
    </ThemedText>
  );
  const leadingView = Boolean(leading) && <View style={styles.leading}>{leading}</View>;
  const chevron = <Icon name="chevron-forward" color="textMuted" size={20} />;

  return (
    <Touchable
      aria-label={[title, subtitle, actionLabel].filter(Boolean).join(', ')}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {icon && !isVeryLargeText && <Icon name={icon} color={iconColor} />}
      {!isVeryLargeText && leadingView}
      <View style={styles.text}>
        {isVeryLargeText && leadingView}
        <ThemedText variant="bodyStrong" color={color}>
          {title}
        </ThemedText>
        {Boolean(subtitle) && (
          <ThemedText variant="secondary" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </ThemedText>
        )}
        {children}
        {isVeryLargeText && action}
      </View>
      {trailing === undefined ? (!isVeryLargeText && action) || chevron : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  leading: { alignSelf: 'flex-start' },
  text: { flex: 1 },
});
