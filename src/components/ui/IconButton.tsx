import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isOutlined = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        isOutlined && { borderWidth: 1, borderColor: colors.controlBorder },
        style,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
});
