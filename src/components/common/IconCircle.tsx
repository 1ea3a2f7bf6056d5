import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { createTint } from '@/theme/colors';
import type { Tone } from '@/theme/createTheme';
import { radius } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { layout } from '../layout/styles';

interface TintedCircleProps {
  tone?: Tone;
  size?: number;
}

export function TintedCircle({
  tone = 'brand',
  size = 40,
  children,
}: TintedCircleProps & { children: ReactElement }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        {
          width: size,
          height: size,
          borderRadius: radius.round,
          backgroundColor: createTint(colors[tone]),
        },
      ]}
    >
      {children}
    </View>
  );
}

export function IconCircle({
  icon,
  tone = 'brand',
  size = 40,
}: TintedCircleProps & { icon: IconName }): ReactElement {
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </TintedCircle>
  );
}
