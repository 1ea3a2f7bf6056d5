import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What `forwardRef` returns, as react-native-web's text components are. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleText(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [style, scaledStyle] };
}

/** Simulates the phone's text size setting, which react-native-web ignores. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleText(props, fontScale), ref);
  }
}
