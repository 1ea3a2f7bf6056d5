import type { ReactElement, ReactNode } from 'react';

import { Row, Text } from '@/components';

export function CardHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row gap="xs" justify="space-between" isWrapping>
      <Text role="heading" variant="subtitle" weight="bold">
        {title}
      </Text>
      {children}
    </Row>
  );
}
