import type { ReactElement } from 'react';

import type { Tone } from '@/theme/createTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Row } from '../layout/Flex';
import { layout } from '../layout/styles';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color?: Tone;
}

export function IconCaption({ icon, text, color = 'muted' }: IconCaptionProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} size={15} color={color} isScaled />
      <Text variant="small" color={color} style={layout.shrink}>
        {text}
      </Text>
    </Row>
  );
}
