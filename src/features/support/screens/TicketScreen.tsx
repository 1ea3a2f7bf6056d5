import type { ReactElement } from 'react';

import { Banner, QueryBody, Screen, ScreenHeader } from '@/components';
import { useTicket } from '@/hooks/api/useTickets';
import { useRouteParams } from '@/hooks/useRouteParams';

import { TicketConversation } from '../components/TicketConversation';
import { TicketReplyBox } from '../components/TicketReplyBox';
import { TicketSummaryCard } from '../components/TicketSummaryCard';

export function TicketScreen(): ReactElement {
  const { ticketId } = useRouteParams<'Ticket'>();
  const query = useTicket(ticketId);
  const canReply = query.data && query.data.status !== 'closed';
  return (
    <Screen
      header={<ScreenHeader title="Ticket" />}
      footer={canReply && <TicketReplyBox key={ticketId} ticketId={ticketId} />}
    >
      <QueryBody query={query}>
        {ticket => (
          <>
            <TicketSummaryCard ticket={ticket} />
            <TicketConversation ticket={ticket} />
            {!canReply && (
              <Banner tone="muted" icon="lock-outline" message="This ticket is closed." />
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
