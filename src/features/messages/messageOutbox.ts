import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { describeError } from '@/api/describeError';
import { isPermanentRefusal } from '@/api/errors';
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

export class UnreadableOutboxError extends Error {}

export function createMessageOutbox(storage: KeyValueStorage, membershipId: string): MessageOutbox {
  const store = createStore(
    persist(() => ({ messages: [] as OutgoingMessage[] }), {
      name: `messageOutbox.${membershipId}`,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  const initialHydration = store.persist.rehydrate();

  /** `rehydrate` also resolves when the read fails, and a write would then replace the messages. */
  async function requireHydration(): Promise<void> {
    await initialHydration;
    if (!store.persist.hasHydrated()) {
      await store.persist.rehydrate();
    }
    if (!store.persist.hasHydrated()) {
      throw new UnreadableOutboxError(`outbox of membership ${membershipId} cannot be read`);
    }
  }

  async function updateMessages(
    update: (messages: OutgoingMessage[]) => OutgoingMessage[],
  ): Promise<void> {
    await requireHydration();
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
      await initialHydration;
      for (let message = findNextMessage(); message; message = findNextMessage()) {
        try {
          await sendMessage(message);
          await removeMessage(message.idempotencyKey);
        } catch (error) {
          if (!isPermanentRefusal(error)) {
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
