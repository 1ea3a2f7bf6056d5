import type { ReactElement } from 'react';

import { layout, Row, Text, TextLink } from '@/components';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/hooks/useConnection';
import { spacing } from '@/theme/tokens';

import { MessageBubble } from './MessageBubble';
import { isPending, type OutgoingMessage } from '../messageOutbox';
import { useMessageOutbox } from '../useMessageOutbox';

export function OutgoingBubble({ message }: { message: OutgoingMessage }): ReactElement {
  const outbox = useMessageOutbox();
  const isOnline = useIsOnline();
  const confirm = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It was never sent.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.removeMessage(message.idempotencyKey);
    }
  }

  if (isPending(message)) {
    return (
      <MessageBubble
        isOwn
        body={message.body}
        caption={isOnline ? 'Sending' : 'Will send when online'}
        statusIcon="clock-outline"
      />
    );
  }
  return (
    <>
      <MessageBubble
        isOwn
        body={message.body}
        caption="Not sent"
        statusIcon="alert-circle-outline"
      />
      <Row gap="lg" justify="flex-end" style={{ paddingVertical: spacing.md }}>
        <Text variant="small" color="danger" align="right" style={layout.shrink}>
          {message.refusal}
        </Text>
        <TextLink label="Retry" onPress={() => outbox.retryMessage(message.idempotencyKey)} />
        <TextLink label="Delete" color="danger" onPress={confirmDeletion} />
      </Row>
    </>
  );
}
