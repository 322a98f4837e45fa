import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the switch alone is a small target. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();

  return (
    <ListRow
      accessibilityRole="switch"
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.controlBorder, true: colors.secondary }}
            ios_backgroundColor={colors.controlBorder}
            thumbColor={colors.switchThumb}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
