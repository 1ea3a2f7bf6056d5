import type { ReactElement } from 'react';

import {
  Avatar,
  Badge,
  Column,
  ListCard,
  ListRow,
  ROLE_LABELS,
  Row,
  Text,
  TextLink,
} from '@/components';
import { type TicketDetail, useCloseTicket } from '@/hooks/api/useTickets';
import { useConfirm } from '@/hooks/useConfirm';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { spacing } from '@/theme/tokens';

import { TicketScreenshotRow } from './TicketScreenshotRow';
import { TICKET_STATUSES } from '../ticketStatuses';

export function TicketSummaryCard({ ticket }: { ticket: TicketDetail }): ReactElement {
  const isOperator = useIdentity().role === 'operator';
  const confirm = useConfirm();
  const closeTicket = useCloseTicket(ticket.id);

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Close this ticket?',
      message: 'It stays readable, but nobody can reply to it.',
      confirmLabel: 'Close it',
      cancelLabel: 'Keep open',
    });
    if (isConfirmed) {
      closeTicket.mutate();
    }
  }

  return (
    <ListCard>
      <Column gap="md" style={{ padding: spacing.lg }}>
        <Text role="heading" variant="title">
          {ticket.subject}
        </Text>
        <Row justify="space-between">
          <Badge {...TICKET_STATUSES[ticket.status]} />
          {ticket.status !== 'closed' && !closeTicket.isPending && (
            <TextLink label="Close ticket" onPress={confirmClosing} />
          )}
        </Row>
      </Column>
      {isOperator && <AuthorRow ticket={ticket} />}
      {ticket.hasScreenshot && <TicketScreenshotRow ticketId={ticket.id} />}
    </ListCard>
  );
}

function AuthorRow({ ticket }: { ticket: TicketDetail }): ReactElement {
  const navigation = useStackNavigation();
  const { authorName, authorEmail, authorRole, institutionId, institutionName } = ticket;
  const affiliation = authorRole
    ? `${ROLE_LABELS[authorRole]} · ${institutionName}`
    : 'No institution';
  return (
    <ListRow
      title={authorName}
      subtitle={`${authorEmail}\n${affiliation}`}
      leading={<Avatar name={authorName} />}
      onPress={
        institutionId
          ? () => navigation.navigate('InstitutionReview', { institutionId })
          : undefined
      }
    />
  );
}
