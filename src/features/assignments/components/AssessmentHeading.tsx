import type { ReactElement, ReactNode } from 'react';

import { Column, NameHeading, Row, Text } from '@/components';

interface AssessmentHeadingProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function AssessmentHeading({
  title,
  subtitle,
  leading,
  trailing,
}: AssessmentHeadingProps): ReactElement {
  return (
    <Row>
      {leading}
      <Column isFilling>
        <NameHeading>{title}</NameHeading>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
      {trailing ? <Column>{trailing}</Column> : null}
    </Row>
  );
}
