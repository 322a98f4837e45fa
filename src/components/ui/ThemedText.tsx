import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import type { ColorName } from '@/theme/colors';
import { getTextStyle, type TextVariant } from '@/theme/typography';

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
  ...textProps
}: ThemedTextProps): ReactNode {
  const colors = useColors();
  const { language } = useLocale();
  const textStyle = getTextStyle(variant, language, textProps.children);

  return (
    <Text {...textProps} style={[textStyle, { color: colors[color], textAlign: align }, style]} />
  );
}
