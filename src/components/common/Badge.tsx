import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { createTint } from '@/theme/colors';
import type { Tone } from '@/theme/createTheme';
import { spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Row } from '../layout/Flex';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: createTint(colors[tone]) }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="small" weight="semibold" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
