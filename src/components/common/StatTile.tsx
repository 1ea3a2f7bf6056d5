import type { ReactElement } from 'react';

import type { Tone } from '@/theme/createTheme';
import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Column, Row } from '../layout/Flex';

interface StatTileProps {
  value: string;
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function StatTile({ value, label, icon, tone, onPress }: StatTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, padding: spacing.md }}>
      <Row gap="sm">
        <IconCircle icon={icon} tone={tone} size={36} />
        <Column isFilling>
          <Text variant="title" isTabular>
            {value}
          </Text>
          <Text variant="small" weight="regular" color="muted">
            {label}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
