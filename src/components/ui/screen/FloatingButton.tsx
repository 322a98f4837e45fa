import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { spacing } from '@/theme/metrics';

import { Button } from '../Button';

interface FloatingButtonProps {
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

export function FloatingButton(props: FloatingButtonProps): ReactNode {
  const colors = useColors();
  const boxShadow = `0 4px 12px ${colors.scrim}40`;
  return <Button icon="add" {...props} style={[styles.button, { boxShadow }]} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', minHeight: 60, paddingHorizontal: spacing.xl, borderRadius: 30 },
});
