import { type ReactElement, useState } from 'react';

import { Banner, DetailSkeleton, QueryView, Screen, ScreenHeader, ScrollBody } from '@/components';
import { useTicket } from '@/hooks/api/useTickets';
import { useRouteParams } from '@/hooks/useRouteParams';

import { TicketConversation } from '../components/TicketConversation';
import { TicketReplyBox } from '../components/TicketReplyBox';
import { TicketSummaryCard } from '../components/TicketSummaryCard';

export function TicketScreen(): ReactElement {
  const { ticketId } = useRouteParams<'Ticket'>();
  // A link can replace the parameter, and a reply must not move to another person's ticket.
  return <TicketView key={ticketId} ticketId={ticketId} />;
}

function TicketView({ ticketId }: { ticketId: string }): ReactElement {
  const query = useTicket(ticketId);
  const [replyText, setReplyText] = useState('');
  // A half-written reply stays on screen when the other side closes the ticket.
  const hasReplyBox = query.data && (query.data.status !== 'closed' || replyText !== '');
  return (
    <Screen
      header={<ScreenHeader title="Ticket" />}
      footer={
        hasReplyBox && (
          <TicketReplyBox ticketId={ticketId} text={replyText} onChangeText={setReplyText} />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch} scrollsToEnd>
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {ticket => (
            <>
              <TicketSummaryCard ticket={ticket} />
              <TicketConversation ticket={ticket} />
              {ticket.status === 'closed' && (
                <Banner tone="muted" icon="lock-outline" message="This ticket is closed." />
              )}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
