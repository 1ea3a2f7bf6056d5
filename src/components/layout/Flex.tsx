import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

import { layout } from './styles';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFilling?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFilling,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  const flexStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[flexStyle, isFilling && layout.fill, style]} {...viewProps} />;
}

export function Row({
  isWrapping,
  style,
  ...props
}: FlexProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      gap="md"
      align="center"
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
