import type { ReactElement } from 'react';

import { getInitials } from '@/utils/text';

import { TintedCircle } from './IconCircle';
import { Text } from './Text';

const TONES = ['brand', 'accent', 'success'] as const;

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const tone = TONES[name.length % TONES.length];
  return (
    <TintedCircle tone={tone} size={size}>
      <Text
        variant={size > 44 ? 'title' : 'label'}
        weight="bold"
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}
