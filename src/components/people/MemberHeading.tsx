import type { ReactElement } from 'react';

import { useInstitution } from '@/hooks/useSession';
import { formatDate } from '@/utils/dates';

import { Avatar } from '../common/Avatar';
import { Badge, type BadgeProps } from '../common/Badge';
import { NameHeading } from '../common/NameHeading';
import { Text } from '../common/Text';
import { Column, Row } from '../layout/Flex';

interface MemberHeadingProps {
  fullName: string;
  createdAt: string;
  badge: BadgeProps;
}

/** The top of a card about a candidate or a member of staff. */
export function MemberHeading({ fullName, createdAt, badge }: MemberHeadingProps): ReactElement {
  const { timeZone } = useInstitution();
  return (
    <Row>
      <Avatar name={fullName} size={56} />
      <Column gap="xs" isFilling>
        <NameHeading>{fullName}</NameHeading>
        <Row gap="sm" isWrapping>
          <Badge {...badge} />
          <Text variant="caption" color="muted">
            Added {formatDate(createdAt, timeZone)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}
