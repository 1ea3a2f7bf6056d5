import type { ReactElement, ReactNode } from 'react';

import { Column, Row, Text } from '@/components';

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
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
      {trailing ? <Column>{trailing}</Column> : null}
    </Row>
  );
}
