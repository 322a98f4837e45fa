import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: 'primary' | 'secondary';
  size?: number;
}

export function IconBadge({ icon, tone = 'secondary', size = 40 }: IconBadgeProps): ReactNode {
  const colors = useColors();
  const backgroundColor = tone === 'primary' ? colors.surfaceTinted : colors.secondaryTinted;

  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={icon} color={tone} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
