import { type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { ContentInsetContext } from '../layout/Screen';
import { layout } from '../layout/styles';

export function FloatingButton({ label, icon = 'plus', onPress }: Action): ReactElement {
  const { colors } = useTheme();
  const bottom = useContext(ContentInsetContext) + spacing.xl;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        layout.center,
        styles.button,
        { backgroundColor: colors.primary, borderColor: colors.primaryOutline, bottom },
      ]}
    >
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.round,
    borderWidth: 1,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)',
    height: 56,
    position: 'absolute',
    right: spacing.lg,
    width: 56,
  },
});
