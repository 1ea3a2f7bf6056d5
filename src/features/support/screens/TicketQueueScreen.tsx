import { type ReactElement, useState } from 'react';

import { EmptyState, FilterChips, PagedList, Screen, TabHeader } from '@/components';
import { type TicketStatus, useTickets } from '@/hooks/api/useTickets';

import { TicketRow } from '../components/TicketRow';
import { TICKET_STATUSES } from '../ticketStatuses';

const EMPTY_MESSAGES: Record<TicketStatus, string> = {
  open: 'Nobody is waiting for an answer.',
  answered: 'A ticket moves here when you reply to it.',
  closed: 'A ticket moves here when you or its author close it.',
};

export function TicketQueueScreen(): ReactElement {
  const [status, setStatus] = useState<TicketStatus>('open');
  const query = useTickets(status);
  return (
    <Screen header={<TabHeader title="Tickets" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={ticket => ticket.id}
        renderRow={ticket => <TicketRow ticket={ticket} />}
        header={
          <FilterChips
            options={Object.values(TICKET_STATUSES)}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <EmptyState
            icon="lifebuoy"
            title={`No ${TICKET_STATUSES[status].label.toLowerCase()} tickets`}
            message={EMPTY_MESSAGES[status]}
          />
        }
      />
    </Screen>
  );
}
