import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of react-native-web's `Text` and `TextInput`, which are `forwardRef` components. */
interface WebTextComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  if (fontSize === undefined || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates the phone's text size setting, which react-native-web ignores along with its limits. */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  Dimensions.get('window').fontScale = fontScale;
  // A resize replaces the dimensions object. This listener runs before those of the app.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  for (const component of [Text, TextInput] as unknown as WebTextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
