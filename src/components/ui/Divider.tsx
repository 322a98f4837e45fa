import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';

export function Divider(): ReactNode {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
