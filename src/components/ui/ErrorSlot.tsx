import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { PINNED_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface ErrorSlotProps {
  message: string | undefined;
  /** The slot is always as tall as the tallest of these and `hint`. */
  possibleMessages: string[];
  /** Shown while there is no `message`. */
  hint?: string;
}

interface LayerProps {
  text: string;
  isError: boolean;
  isVisible: boolean;
}

function Layer({ text, isError, isVisible }: LayerProps): ReactNode {
  return (
    <View
      accessible={isVisible}
      accessibilityRole={isError && isVisible ? 'alert' : undefined}
      aria-hidden={!isVisible}
      style={[styles.layer, !isVisible && styles.invisible]}
    >
      {isError && <Icon name="alert-circle" color="danger" size={20} />}
      <ThemedText
        variant="secondary"
        color={isError ? 'danger' : 'textMuted'}
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </ThemedText>
    </View>
  );
}

/** Reserves the space of a dialog's error, so that no control moves when it appears or clears. */
export function ErrorSlot({ message, possibleMessages, hint }: ErrorSlotProps): ReactNode {
  useAnnouncement(message);

  return (
    <View style={styles.slot}>
      {possibleMessages.map((text) => (
        <Layer key={text} text={text} isError isVisible={false} />
      ))}
      {hint !== undefined && <Layer text={hint} isError={false} isVisible={!message} />}
      {message !== undefined && <Layer text={message} isError isVisible />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', alignItems: 'flex-start' },
  // The negative margin makes the layers overlap, while each still counts towards the height.
  layer: { flexDirection: 'row', gap: spacing.xs, width: '100%', marginRight: '-100%' },
  invisible: { opacity: 0 },
  text: { flex: 1, minWidth: 0 },
});
