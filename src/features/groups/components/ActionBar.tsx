import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, layout, type SheetAction, Text, Touchable } from '@/components';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

interface ActionBarProps {
  actions: readonly SheetAction[];
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Equal-width buttons with the icon above the label. */
export function ActionBar({ actions, isDisabled, style }: ActionBarProps): ReactElement {
  return (
    <View style={[styles.bar, isDisabled && styles.disabled, style]}>
      {actions.map(({ label, icon, isDestructive, onPress }) => {
        const color = isDestructive ? 'danger' : 'brand';
        return (
          <Touchable
            key={label}
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[layout.fill, layout.center, styles.button]}
          >
            <Icon name={icon} size={24} color={color} />
            <Text variant="small" weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  button: { gap: 2, minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.45 },
});
