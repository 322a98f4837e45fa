import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { radius, spacing } from '@/theme/metrics';

import { Row } from './Row';
import { ThemedText } from './ThemedText';

interface SurfaceProps extends ViewProps {
  title?: string;
  subtitle?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  isTinted?: boolean;
  /** For `ListRow` children, which bring their own vertical padding. */
  isList?: boolean;
}

export function Surface({
  title,
  subtitle,
  accessory,
  isTinted = false,
  isList = false,
  style,
  children,
  ...viewProps
}: SurfaceProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isTinted ? colors.surfaceTinted : colors.surface;

  return (
    <View
      {...viewProps}
      style={[
        styles.surface,
        isList && styles.list,
        { backgroundColor, borderColor: colors.border },
        style,
      ]}
    >
      {title !== undefined && (
        <View style={[styles.header, isList && styles.listHeader]}>
          <Row layout="spread">
            <ThemedText accessibilityRole="header" variant="heading" style={styles.title}>
              {title}
            </ThemedText>
            {accessory}
          </Row>
          {subtitle !== undefined && (
            <ThemedText variant="secondary" color="textMuted">
              {subtitle}
            </ThemedText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { padding: spacing.lg, gap: spacing.md, borderWidth: 1, borderRadius: radius.surface },
  list: { paddingVertical: spacing.xs, gap: 0 },
  header: { gap: 2 },
  listHeader: { paddingTop: spacing.md },
  title: { maxWidth: '100%' },
});
