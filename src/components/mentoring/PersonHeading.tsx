import type { ReactElement } from 'react';

import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { Column, Row } from '../layout/Flex';

/** The top of a card about one person. */
export function PersonHeading({
  fullName,
  caption,
}: {
  fullName: string;
  caption: string;
}): ReactElement {
  return (
    <Row>
      <Avatar name={fullName} size={56} />
      <Column isFilling>
        <Text variant="title">{fullName}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}
