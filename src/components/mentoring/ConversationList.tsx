import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement, ReactNode } from 'react';

import { type Conversation, useConversations } from '@/hooks/api/useConversations';
import { useServices } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { spacing } from '@/theme/tokens';
import { formatDay, formatTime } from '@/utils/dates';

import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Column, Row } from '../layout/Flex';
import { layout } from '../layout/styles';
import { PagedList } from '../lists/PagedList';
import { EmptyState } from '../states/EmptyState';

export function ConversationList({ header }: { header?: ReactNode }): ReactElement {
  const query = useConversations();
  return (
    <PagedList
      query={query}
      items={query.data}
      header={header}
      getKey={conversation => conversation.connectionId}
      renderRow={conversation => <ConversationRow conversation={conversation} />}
      empty={
        <EmptyState
          icon="message-text-outline"
          title="No conversations yet"
          message="A conversation opens here as soon as a session is requested or a mentor is assigned."
        />
      }
    />
  );
}

function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const { connectionId, partner, lastMessage, unreadCount } = conversation;
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const isUnread = unreadCount > 0;
  return (
    <Touchable onPress={() => navigation.navigate('Conversation', { connectionId })}>
      <Row style={{ padding: spacing.md }}>
        <Avatar name={partner.fullName} size={44} />
        <Column isFilling gap="xs">
          <Row gap="sm">
            <Text variant="subtitle" numberOfLines={1} style={layout.fill}>
              {partner.fullName}
            </Text>
            {lastMessage && (
              <Text
                variant="small"
                maxFontSizeMultiplier={1.4}
                color={isUnread ? 'brand' : 'muted'}
              >
                {isSameDay(lastMessage.sentAt, clock.getCurrentTime())
                  ? formatTime(lastMessage.sentAt)
                  : formatDay(lastMessage.sentAt)}
              </Text>
            )}
          </Row>
          <Row gap="sm">
            <Text
              variant={isUnread ? 'label' : 'caption'}
              color={isUnread ? 'text' : 'muted'}
              numberOfLines={1}
              style={layout.fill}
            >
              {formatPreview(conversation)}
            </Text>
            {isUnread && <Badge label={`${unreadCount} new`} tone="brand" />}
            {!conversation.canSend && <Badge label="Closed" />}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

function formatPreview({ lastMessage, partner }: Conversation): string {
  if (!lastMessage) {
    return 'Say hello';
  }
  return lastMessage.senderId === partner.id ? lastMessage.body : `You: ${lastMessage.body}`;
}
