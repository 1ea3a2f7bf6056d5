import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, ErrorBanner, Row, TextField } from '@/components';
import { useReplyToTicket } from '@/hooks/api/useTickets';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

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
  const reply = useReplyToTicket(ticketId);
  const body = text.trim();
  useDiscardGuard(body !== '');
  return (
    <>
      <ErrorBanner error={reply.error} />
      <Row gap="sm" align="flex-end">
        <Column isFilling>
          <TextField
            label="Reply"
            isLabelHidden
            placeholder="Write a reply"
            multiline
            maxLength={MAX_LONG_TEXT_LENGTH}
            readOnly={reply.isPending}
            value={text}
            onChangeText={onChangeText}
            style={styles.input}
          />
        </Column>
        <Button
          label="Send"
          isDisabled={body === ''}
          isBusy={reply.isPending}
          onPress={() => reply.mutate({ body }, { onSuccess: () => onChangeText('') })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 140, minHeight: 48 } });
