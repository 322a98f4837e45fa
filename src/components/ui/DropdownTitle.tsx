import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PINNED_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { Row } from './Row';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface DropdownTitleProps extends TouchableProps {
  subtitle: string;
  align?: 'left' | 'center';
  children: ReactNode;
}

/** A title over the current choice, such as a date, which a press changes. */
export function DropdownTitle({
  subtitle,
  align = 'center',
  children,
  ...touchableProps
}: DropdownTitleProps): ReactNode {
  return (
    <Touchable {...touchableProps}>
      {children}
      <Row style={[styles.row, align === 'center' && styles.centered]}>
        <ThemedText
          variant="secondary"
          color="textMuted"
          align={align}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          style={styles.text}
        >
          {subtitle}
        </ThemedText>
        <Icon name="chevron-down" color="textMuted" size={16} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
