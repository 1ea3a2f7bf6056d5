import type { ReactElement } from 'react';

import type { TextColor } from '@/theme/createTheme';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { layout } from '../layout/styles';

interface IconButtonProps extends Required<Action> {
  color?: TextColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        layout.center,
        { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, opacity: isDisabled ? 0.35 : 1 },
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
