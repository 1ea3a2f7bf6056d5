import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api/errors';
import { EmptyState, Screen, ScreenHeader } from '@/components';
import { useConversation, useConversationMessages } from '@/hooks/api/useConversations';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';
import { formatTime } from '@/utils/dates';

import { ConversationMenu } from '../components/ConversationMenu';
import { MessageBubble } from '../components/MessageBubble';
import { MessageComposer } from '../components/MessageComposer';
import { MessageList } from '../components/MessageList';
import { useMessageOutbox } from '../useMessageOutbox';
import { useReadReceipt } from '../useReadReceipt';

export function ConversationScreen(): ReactElement {
  const { connectionId } = useRouteParams<'Conversation'>();
  const { membershipId } = useIdentity();
  const { data: conversation, error } = useConversation(connectionId);
  const messagesQuery = useConversationMessages(connectionId);
  const outgoingMessages = useStore(useMessageOutbox().store, state => state.messages);
  useReadReceipt(connectionId, messagesQuery.data);

  return (
    <Screen
      // A link can replace the parameter, and a draft must not move to another person's thread.
      key={connectionId}
      header={
        <ScreenHeader
          title={conversation?.partner.fullName ?? 'Conversation'}
          actions={conversation && <ConversationMenu conversation={conversation} />}
        />
      }
      footer={
        !hasErrorCode(error, 'not_found') && (
          <MessageComposer connectionId={connectionId} conversation={conversation} />
        )
      }
    >
      <MessageList
        query={messagesQuery}
        outgoingMessages={outgoingMessages.filter(message => message.connectionId === connectionId)}
        renderMessage={({ body, senderId, sentAt }) =>
          senderId === membershipId ? (
            <MessageBubble
              isOwn
              body={body}
              caption={`Sent ${formatTime(sentAt)}`}
              statusIcon="check"
            />
          ) : (
            <MessageBubble isOwn={false} body={body} caption={formatTime(sentAt)} />
          )
        }
        empty={
          <EmptyState
            icon="hand-wave-outline"
            title="No messages yet"
            message="Only the two of you can read this conversation, unless one of you reports it."
          />
        }
      />
    </Screen>
  );
}
