import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from './ThemedText';

/** A user's own text under a small label. */
export function NoteText({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <ThemedText variant="caption" color="textMuted">
        {label}
      </ThemedText>
      <ThemedText>{value}</ThemedText>
    </View>
  );
}
