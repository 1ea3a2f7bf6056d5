import type { ReactElement } from 'react';

import { layout, Text } from '@/components';

export function Note({ text }: { text: string | undefined }): ReactElement | null {
  return text ? (
    <Text variant="small" weight="regular" color="muted" style={layout.shrink}>
      {text}
    </Text>
  ) : null;
}
