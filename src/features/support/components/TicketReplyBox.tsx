import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, ErrorBanner, Row, TextField } from '@/components';
import { useReplyToTicket } from '@/hooks/api/useTickets';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

export function TicketReplyBox({ ticketId }: { ticketId: string }): ReactElement {
  const reply = useReplyToTicket(ticketId);
  const [text, setText] = useState('');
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
            onChangeText={setText}
            style={styles.input}
          />
        </Column>
        <Button
          label="Send"
          isDisabled={body === ''}
          isBusy={reply.isPending}
          onPress={() => reply.mutate({ body }, { onSuccess: () => setText('') })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 140, minHeight: 48 } });
