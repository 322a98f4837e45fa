import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { radius, spacing } from '@/theme/metrics';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Surface } from './Surface';
import { ThemedText } from './ThemedText';

/** A card of short statements, each with an icon. */
export function IconList({ items }: { items: { icon: IconName; text: string }[] }): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <Surface style={styles.surface}>
      {items.map(({ icon, text }) => (
        <Row key={icon}>
          {isLargeText ? (
            <View style={[styles.marker, { backgroundColor: colors.secondaryTinted }]} />
          ) : (
            <IconBadge icon={icon} />
          )}
          <ThemedText style={styles.text}>{text}</ThemedText>
        </Row>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacing.lg },
  marker: { alignSelf: 'stretch', width: 4, borderRadius: radius.marker },
  text: { flexShrink: 1, minWidth: 0 },
});
