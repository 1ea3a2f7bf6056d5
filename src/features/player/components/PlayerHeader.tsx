import type { ReactElement, ReactNode } from 'react';

import { BrandHeader, IconButton, layout, Logo, Row, Text } from '@/components';
import { spacing } from '@/theme/tokens';

interface PlayerHeaderProps {
  title: string;
  onClose(): void;
  /** The timer. */
  children?: ReactNode;
}

export function PlayerHeader({ title, onClose, children }: PlayerHeaderProps): ReactElement {
  return (
    <BrandHeader>
      <Row gap="sm" style={{ marginLeft: -spacing.md, marginVertical: -spacing.xs }}>
        <IconButton icon="close" label="Close test" color="onPrimary" onPress={onClose} />
        <Logo size={28} />
        <Text variant="subtitle" color="onPrimary" numberOfLines={1} style={layout.fill}>
          {title}
        </Text>
        {children}
      </Row>
    </BrandHeader>
  );
}
