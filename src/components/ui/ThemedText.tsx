import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { keepWordsTogether } from '@/lib/text/keepWordsTogether';
import type { ColorName } from '@/theme/colors';
import { getMaxFontScale, getTextStyle, type TextVariant } from '@/theme/typography';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<Text>;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...textProps
}: ThemedTextProps): ReactNode {
  const colors = useColors();
  const { language } = useLocale();
  const textStyle = getTextStyle(variant, language, children);
  // A short line breaks more often, and a screen reader is given the text without the joiners.
  const isJoined = useIsLargeText() && typeof children === 'string';

  return (
    <Text
      aria-label={isJoined ? children : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
    >
      {isJoined ? keepWordsTogether(children) : children}
    </Text>
  );
}
