import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { describeError } from '@/api/describeError';
import { ApiError, hasErrorCode } from '@/api/errors';
import type { KeyValueStorage } from '@/services/types';
import { createIdempotencyKey } from '@/utils/identifiers';

export interface OutgoingMessage {
  idempotencyKey: string;
  connectionId: string;
  body: string;
  /** Why the server refused the message, in the user's words. Null while it is pending. */
  refusal: string | null;
}

/** One membership's messages that the server has not acknowledged, oldest first. */
export interface MessageOutbox {
  store: StoreApi<{ messages: OutgoingMessage[] }>;
  addMessage(connectionId: string, body: string): Promise<void>;
  retryMessage(idempotencyKey: string): Promise<void>;
  removeMessage(idempotencyKey: string): Promise<void>;
  /** Sends the pending messages in order, and stops at the first failure that a retry can fix. */
  flushMessages(sendMessage: (message: OutgoingMessage) => Promise<void>): Promise<void>;
}

export function createMessageOutbox(storage: KeyValueStorage, membershipId: string): MessageOutbox {
  const store = createStore(
    persist(() => ({ messages: [] as OutgoingMessage[] }), {
      name: `messageOutbox.${membershipId}`,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  const hydration = store.persist.rehydrate();

  async function updateMessages(
    update: (messages: OutgoingMessage[]) => OutgoingMessage[],
  ): Promise<void> {
    await hydration;
    await store.setState(({ messages }) => ({ messages: update(messages) }));
  }

  function removeMessage(key: string): Promise<void> {
    return updateMessages(messages => messages.filter(message => message.idempotencyKey !== key));
  }

  function setRefusal(key: string, refusal: string | null): Promise<void> {
    return updateMessages(messages =>
      messages.map(message => (message.idempotencyKey === key ? { ...message, refusal } : message)),
    );
  }

  function findNextMessage(): OutgoingMessage | undefined {
    return store.getState().messages.find(isPending);
  }

  return {
    store,
    addMessage: (connectionId, body) =>
      updateMessages(messages => [
        ...messages,
        { idempotencyKey: createIdempotencyKey(), connectionId, body, refusal: null },
      ]),
    retryMessage: key => setRefusal(key, null),
    removeMessage,
    async flushMessages(sendMessage) {
      await hydration;
      for (let message = findNextMessage(); message; message = findNextMessage()) {
        try {
          await sendMessage(message);
          await removeMessage(message.idempotencyKey);
        } catch (error) {
          if (!isRefusal(error)) {
            return;
          }
          await setRefusal(message.idempotencyKey, describeError(error));
        }
      }
    },
  };
}

export function isPending(message: OutgoingMessage): boolean {
  return message.refusal === null;
}

function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !hasErrorCode(error, 'rate_limited', 'unauthenticated', 'mfa_required')
  );
}
