import type { InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createQueryKey } from '@/hooks/api/useApiQuery';
import type { ThreadMessage } from '@/hooks/api/useConversations';
import { useIsOnline } from '@/hooks/useConnection';
import { useSession } from '@/hooks/useSession';
import type { Session } from '@/store/sessionStore';

import { isPending, type OutgoingMessage } from '../messageOutbox';
import { useMessageOutbox } from '../useMessageOutbox';

const RETRY_DELAY_MS = 5_000;
const MESSAGES_ROUTE = '/conversations/{connection_id}/messages';

type Thread = InfiniteData<{ items: ThreadMessage[] }>;

/** Sends the signed-in member's pending messages, from any screen. */
export function MessageOutboxTask(): null {
  const session = useSession();
  const outbox = useMessageOutbox();
  const isOnline = useIsOnline();
  const hasPendingMessages = useStore(outbox.store, state => state.messages.some(isPending));

  useEffect(() => {
    if (!isOnline || !hasPendingMessages) {
      return;
    }
    let isStopped = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    async function flushOutbox(): Promise<void> {
      await outbox.flushMessages(message => sendMessage(session, message));
      if (!isStopped) {
        retryTimer = setTimeout(flushOutbox, RETRY_DELAY_MS);
      }
    }
    void flushOutbox();
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
    };
  }, [session, outbox, isOnline, hasPendingMessages]);

  return null;
}

async function sendMessage(
  { api, queryClient }: Session,
  { connectionId, body, idempotencyKey }: OutgoingMessage,
): Promise<void> {
  const path = { connection_id: connectionId };
  const message = await api.post(MESSAGES_ROUTE, { path, body: { body, idempotencyKey } });
  const queryKey = createQueryKey(MESSAGES_ROUTE, { path });
  // The refetch can fail, and the thread must hold the message before the pending one is removed.
  queryClient.setQueriesData<Thread>(
    { queryKey },
    thread => thread && prependMessage(thread, message),
  );
  void queryClient.invalidateQueries({ queryKey });
}

function prependMessage(thread: Thread, message: ThreadMessage): Thread {
  const [newestPage, ...olderPages] = thread.pages;
  if (!newestPage || newestPage.items.some(item => item.id === message.id)) {
    return thread;
  }
  const items = [message, ...newestPage.items];
  return { ...thread, pages: [{ ...newestPage, items }, ...olderPages] };
}
