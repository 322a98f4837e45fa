import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';

import { useColors } from '@/context/ColorsProvider';
import type { ColorName } from '@/theme/colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control that contains it carries the accessible name. */
export function Icon({ name, color = 'text', size = 24 }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
