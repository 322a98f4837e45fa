import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../ui/Row';
import { ThemedText } from '../ui/ThemedText';

interface ValueRowProps {
  label: string;
  value: string;
  /** A line under the label. */
  detail?: string;
}

export function ValueRow({ label, value, detail }: ValueRowProps): ReactNode {
  return (
    <View accessible role="group" aria-label={[label, value, detail].filter(Boolean).join(', ')}>
      <Row layout="spread">
        <ThemedText variant="bodyStrong" style={styles.text}>
          {label}
        </ThemedText>
        <ThemedText variant="secondary" color="textMuted" style={styles.text}>
          {value}
        </ThemedText>
      </Row>
      {Boolean(detail) && (
        <ThemedText variant="caption" color="textMuted">
          {detail}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 } });
