import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { layout } from '../layout/styles';

export function FloatingButton({ label, icon = 'plus', onPress }: Action): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        layout.center,
        styles.button,
        { backgroundColor: colors.primary, borderColor: colors.primaryOutline },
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
    bottom: spacing.xl,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)',
    height: 56,
    position: 'absolute',
    right: spacing.lg,
    width: 56,
  },
});
