// Simulates the phone's text size setting, which react-native-web ignores.
import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

/** What `forwardRef` returns, as react-native-web's text components are. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

let currentFontScale = 1;

function scaleText(props: TextProps): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier = 'infinity', style } = props;
  if (!allowFontScaling) {
    return props;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const scaleLength = (length?: number) =>
    length && `calc(${length}px * min(var(--font-scale, 1), ${maxFontSizeMultiplier}))`;
  const scaledStyle = { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  return { ...props, style: [style, scaledStyle as TextStyle] };
}

for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
  const { render } = component;
  component.render = (props, ref) => render(scaleText(props), ref);
}

// Registered before the app's listeners, which then read the assigned value.
Dimensions.addEventListener('change', ({ window }) => (window.fontScale = currentFontScale));

export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  visualViewport?.dispatchEvent(new Event('resize'));
}
