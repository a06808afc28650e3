import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/constants/textStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
  hasTabularNumerals?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  align,
  hasTabularNumerals,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        hasTabularNumerals && styles.tabularNumerals,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabularNumerals: { fontVariant: ['tabular-nums'] },
});
