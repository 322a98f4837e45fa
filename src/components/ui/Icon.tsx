import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactNode } from 'react';

import { useColors } from '@/context/ColorsProvider';
import type { ColorName } from '@/theme/colors';
import { ICON_GLYPHS } from '@/theme/iconGlyphs';

// The font is loaded with the others in FONT_ASSETS.
const Ionicons = createIconSet(ICON_GLYPHS, {
  postScriptName: 'Ionicons',
  fontFileName: 'Ionicons.ttf',
});

export type IconName = keyof typeof ICON_GLYPHS;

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
