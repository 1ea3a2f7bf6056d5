import type { ReactElement } from 'react';

import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { Column, Row } from '../layout/Flex';

/** Shown before anyone becomes a candidate. */
export function ResultsVisibilityNotice({
  institutionName,
}: {
  institutionName: string;
}): ReactElement {
  return (
    <Card>
      <Row align="flex-start">
        <IconCircle icon="eye-outline" />
        <Column gap="xs" isFilling>
          <Text variant="subtitle">Who sees your results</Text>
          <Text variant="caption" color="muted">
            The administrators of {institutionName}, the managers of your groups, and any mentor you
            are connected with.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
