import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TextColor } from '@/theme/createTheme';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { layout } from '../layout/styles';

export function TextLink({
  label,
  icon,
  color = 'brand',
  onPress,
}: Action & { color?: TextColor }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the full touch target from widening the layout.
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
});
