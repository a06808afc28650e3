import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { RADII, ROW_HEIGHT, SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent', shape: 'block' },
  secondary: { foreground: 'foreground', background: 'surfaceInset', shape: 'block' },
  destructive: { foreground: 'destructive', background: 'destructiveTint', shape: 'block' },
  pill: { foreground: 'onAccent', background: 'accent', shape: 'pill' },
  text: { foreground: 'accent', background: null, shape: 'inline' },
  destructiveText: { foreground: 'destructive', background: null, shape: 'inline' },
} as const satisfies Record<
  string,
  { foreground: ColorToken; background: ColorToken | null; shape: string }
>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { foreground, background, shape } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        styles[shape],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  block: { minHeight: ROW_HEIGHT, padding: SPACING.sm, borderRadius: RADII.control },
  pill: { paddingHorizontal: SPACING.lg, borderRadius: RADII.pill },
  inline: { maxWidth: '100%' },
});
