import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
      style={[styles.circle, isChecked && { backgroundColor: colors.secondary }]}
    />
  );
}

// Level with the first line of the ListRow beside it, however long that row is.
const styles = StyleSheet.create({ circle: { alignSelf: 'flex-start', marginVertical: 10 } });
