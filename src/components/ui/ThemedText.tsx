import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { useTextWidth } from '@/context/TextScaleProvider';
import { useIsLargeText, useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import { insertSoftHyphens } from '@/lib/text/insertSoftHyphens';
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
  // A short line breaks more often. A screen reader is given the text without the break controls.
  const hasBreakControls = useIsLargeText() && typeof children === 'string';
  const isVeryLargeText = useIsVeryLargeText();
  const textWidth = useTextWidth();

  return (
    <Text
      aria-label={hasBreakControls ? children : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      lineBreakStrategyIOS="standard"
      android_hyphenationFrequency={isVeryLargeText ? 'normal' : undefined}
      {...textProps}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
    >
      {hasBreakControls ? keepWordsTogether(insertSoftHyphens(children, textWidth)) : children}
    </Text>
  );
}
