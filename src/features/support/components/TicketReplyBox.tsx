import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components';
import { Composer } from '@/components/forms/Composer';
import { useReplyToTicket } from '@/hooks/api/useTickets';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface TicketReplyBoxProps {
  ticketId: string;
  text: string;
  onChangeText(text: string): void;
}

export function TicketReplyBox({
  ticketId,
  text,
  onChangeText,
}: TicketReplyBoxProps): ReactElement {
  const replyToTicket = useReplyToTicket(ticketId);
  const body = text.trim();
  useDiscardGuard(body !== '');
  return (
    <>
      <ErrorBanner error={replyToTicket.error} />
      <Composer
        label="Reply"
        value={text}
        isBusy={replyToTicket.isPending}
        onChangeText={onChangeText}
        onSend={() => replyToTicket.mutate({ body }, { onSuccess: () => onChangeText('') })}
      />
    </>
  );
}
