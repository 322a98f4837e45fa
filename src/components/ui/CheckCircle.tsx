import type { ReactNode } from 'react';

import { useColors } from '@/context/ColorsProvider';

import { IconButton } from './IconButton';

interface CheckCircleProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckCircle({ label, isChecked, onPress }: CheckCircleProps): ReactNode {
  const colors = useColors();

  return (
    <IconButton
      accessibilityRole="checkbox"
      aria-checked={isChecked}
      label={label}
      icon="checkmark"
      color={isChecked ? 'surface' : 'border'}
      isOutlined={!isChecked}
      onPress={onPress}
      style={isChecked && { backgroundColor: colors.secondary }}
    />
  );
}
