import type { ReactElement } from 'react';

import { Badge, IconCircle, layout, ListRow, Row, Text } from '@/components';
import type { TicketSummary } from '@/hooks/api/useTickets';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatRelativeDay } from '@/utils/dates';

import { TICKET_STATUSES } from '../ticketStatuses';

export function TicketRow({ ticket }: { ticket: TicketSummary }): ReactElement {
  const navigation = useStackNavigation();
  const currentTime = useCurrentTime();
  const isOperator = useIdentity().role === 'operator';
  const { label, tone, icon } = TICKET_STATUSES[ticket.status];
  const origin = [ticket.authorName, ticket.institutionName].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={ticket.subject}
      subtitle={isOperator ? origin : null}
      leading={<IconCircle icon={icon} tone={tone} />}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    >
      <Row gap="sm">
        <Badge label={label} tone={tone} />
        <Text variant="caption" color="muted" style={layout.shrink}>
          {formatRelativeDay(ticket.updatedAt, currentTime)}
        </Text>
      </Row>
    </ListRow>
  );
}
