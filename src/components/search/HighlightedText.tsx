import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import type { TextSpan } from '@/lib/search/highlight';
import type { TextVariant } from '@/theme/typography';

import { ThemedText } from '../ui/ThemedText';

interface HighlightedTextProps {
  spans: TextSpan[];
  variant: TextVariant;
}

export function HighlightedText({ spans, variant }: HighlightedTextProps): ReactNode {
  const colors = useColors();

  return (
    <ThemedText variant={variant}>
      {spans.map(({ text, isMatch }, index) => (
        <ThemedText
          key={index}
          variant={variant}
          style={isMatch && [styles.match, { backgroundColor: colors.intensity[2] }]}
        >
          {text}
        </ThemedText>
      ))}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ match: { textDecorationLine: 'underline' } });
