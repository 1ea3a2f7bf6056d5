import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import {
  createQueryKey,
  type PagedQuery,
  type Query,
  useApiPages,
  useApiQuery,
  useSharedQueryOptions,
} from './useApiQuery';
import { useApi } from '../useSession';

export type Conversation = Schemas['Conversation'];
export type ThreadMessage = Schemas['ThreadMessage'];

// A thread opens and closes with its requests and its connection, which raise notifications.
const liveEvents = ['message.created', 'notification.created'] as const;

export function useConversations(): PagedQuery<Conversation> {
  return useApiPages('/conversations', { liveEvents });
}

export function useUnreadMessageCount(): number | undefined {
  const api = useApi();
  return useQuery({
    ...useSharedQueryOptions({ liveEvents: ['message.created'] }),
    // The badge of a tab is shown while that tab is not focused.
    subscribed: true,
    queryKey: createQueryKey('/conversations/unread'),
    queryFn: () => api.get('/conversations/unread'),
  }).data?.unreadCount;
}

export function useConversation(connectionId: string): Query<Conversation> {
  return useApiQuery('/conversations/{connection_id}', {
    path: { connection_id: connectionId },
    liveEvents,
  });
}

export function useConversationMessages(connectionId: string): PagedQuery<ThreadMessage> {
  return useApiPages('/conversations/{connection_id}/messages', {
    path: { connection_id: connectionId },
    liveEvents: ['message.created'],
  });
}

/** Takes the position of the last message shown. A failure only leaves the messages unread. */
export function useMarkConversationRead(connectionId: string): Mutation<number> {
  return useApiMutation(
    (api, position) =>
      api.post('/conversations/{connection_id}/read', {
        path: { connection_id: connectionId },
        body: { position },
      }),
    { hasInlineError: true },
  );
}

export function useReportConversation(connectionId: string): Mutation<string> {
  return useApiMutation(
    (api, reason) =>
      api.post('/conversations/{connection_id}/report', {
        path: { connection_id: connectionId },
        body: { reason },
      }),
    { successMessage: 'Reported. An administrator will review it.' },
  );
}
