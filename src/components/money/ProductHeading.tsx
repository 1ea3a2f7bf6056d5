import type { ReactElement } from 'react';

import { AssessmentIcon } from '../common/AssessmentIcon';
import { NameHeading } from '../common/NameHeading';
import { Text } from '../common/Text';
import { Column, Row } from '../layout/Flex';

interface ProductHeadingProps {
  title: string;
  category: string;
  facts: readonly string[];
}

/** Names the assessment at the top of a price form or a checkout. */
export function ProductHeading({ title, category, facts }: ProductHeadingProps): ReactElement {
  return (
    <Row>
      <AssessmentIcon category={category} size={56} />
      <Column isFilling>
        <NameHeading>{title}</NameHeading>
        <Text variant="caption" color="muted">
          {facts.join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}
