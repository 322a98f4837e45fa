import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Surface } from './Surface';
import { ThemedText } from './ThemedText';

/** A card of short statements, each with an icon. */
export function IconList({ items }: { items: { icon: IconName; text: string }[] }): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Surface>
      {items.map(({ icon, text }) => (
        <Row key={icon} style={isLargeText && styles.stacked}>
          <IconBadge icon={icon} />
          <ThemedText style={styles.text}>{text}</ThemedText>
        </Row>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flexShrink: 1 },
});
