import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      onPress={() => void onPress()}
      {...pressableProps}
    />
  );
}
