import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ConversationSkeleton,
  QueryFallback,
  ScrollBody,
  StaleDataBanner,
  Text,
} from '@/components';
import { formatLongDay } from '@/components/mentoring/sessionText';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import { loadNextPage } from '@/hooks/api/loadNextPage';
import type { PagedQuery } from '@/hooks/api/useApiQuery';
import type { ThreadMessage } from '@/hooks/api/useConversations';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { spacing } from '@/theme/tokens';

import { OutgoingBubble } from './OutgoingBubble';
import type { OutgoingMessage } from '../messageOutbox';

interface MessageListProps {
  query: PagedQuery<ThreadMessage>;
  outgoingMessages?: readonly OutgoingMessage[];
  renderMessage(message: ThreadMessage): ReactElement;
  empty: ReactElement;
}

/** A thread with its newest message at the bottom. Scrolling up loads earlier pages. */
export function MessageList({
  query,
  outgoingMessages = [],
  renderMessage,
  empty,
}: MessageListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const currentTime = useCurrentTime();
  const messages = getAccessibleData(query);
  const unacknowledgedMessages = outgoingMessages.filter(
    ({ idempotencyKey }) => !messages?.some(message => message.idempotencyKey === idempotencyKey),
  );

  function renderItem({ item, index }: { item: ThreadMessage; index: number }): ReactElement {
    const previousMessage = messages?.[index + 1];
    const startsDay = !previousMessage || !isSameDay(previousMessage.sentAt, item.sentAt);
    return (
      <View>
        {startsDay && (
          <Text variant="small" color="muted" align="center" style={styles.day}>
            {isSameDay(item.sentAt, currentTime) ? 'Today' : formatLongDay(item.sentAt)}
          </Text>
        )}
        {renderMessage(item)}
      </View>
    );
  }

  if (!messages?.length && unacknowledgedMessages.length === 0) {
    return (
      <ScrollBody>
        {messages ? empty : <QueryFallback query={query} skeleton={<ConversationSkeleton />} />}
      </ScrollBody>
    );
  }
  return (
    <>
      <StaleDataBanner query={query} style={styles.banner} />
      <FlatList
        inverted
        data={messages}
        keyExtractor={message => message.id}
        renderItem={renderItem}
        renderScrollComponent={props => (
          <KeyboardChatScrollView {...props} inverted offset={insets.bottom} />
        )}
        onEndReached={() => loadNextPage(query)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View>
            {unacknowledgedMessages.map(message => (
              <OutgoingBubble key={message.idempotencyKey} message={message} />
            ))}
          </View>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-label="Loading earlier messages" />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { padding: spacing.lg },
  day: { marginBottom: spacing.xs, marginTop: spacing.lg },
});
