import type { ReactElement } from 'react';

import { useHasLargeText } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { createTint } from '@/theme/colors';
import type { Tone } from '@/theme/createTheme';
import { radius, spacing } from '@/theme/tokens';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { Column, Row } from '../layout/Flex';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'information-outline',
  accent: 'information-outline',
  muted: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, tone = 'brand', icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const Content = useHasLargeText() ? Column : Row;
  return (
    <Row
      gap="sm"
      style={{
        backgroundColor: createTint(colors[tone]),
        borderRadius: radius.field,
        padding: spacing.md,
      }}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={tone} />
      <Content gap="sm" isFilling>
        <Text
          aria-live="polite"
          variant="label"
          weight="medium"
          color={tone}
          style={{ flexGrow: 1, flexShrink: 1 }}
        >
          {message}
        </Text>
        {action && <TextLink {...action} color={tone} />}
      </Content>
    </Row>
  );
}
