import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { radius, spacing } from '@/theme/metrics';

import { Button } from './Button';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface BannerProps {
  message: string;
  /** A `status` and an `error` are announced when they appear; `info` is part of the screen. */
  type?: 'info' | 'status' | 'error';
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, type = 'info', action }: BannerProps): ReactNode {
  const colors = useColors();
  const isError = type === 'error';
  useAnnouncement(type === 'info' ? undefined : message);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: isError ? colors.surfaceTinted : colors.secondaryTinted },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'information-circle-outline'}
        color={isError ? 'danger' : 'secondary'}
        size={20}
      />
      <View style={styles.content}>
        <ThemedText accessibilityRole={isError ? 'alert' : undefined} variant="secondary">
          {message}
        </ThemedText>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -spacing.sm },
});
