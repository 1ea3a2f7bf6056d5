import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const { sessionManager } = useRuntime();

  function handlePress(): void {
    // A screen reader's press is not a touch, so the root view does not observe it.
    sessionManager.recordActivity();
    onPress();
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
