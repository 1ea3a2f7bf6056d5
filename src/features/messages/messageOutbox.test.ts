import { ApiError, NetworkError } from '@/api/errors';
import type { ErrorCode } from '@/api/types';
import { createMemoryStorage } from '@test/fakeServices';

import {
  createMessageOutbox,
  type MessageOutbox,
  type OutgoingMessage,
  UnreadableOutboxError,
} from './messageOutbox';

function createApiError(code: ErrorCode): ApiError {
  return new ApiError(409, { code, message: code, details: {} });
}

async function createOutboxWith(bodies: string[], storage = createMemoryStorage()) {
  const outbox = createMessageOutbox(storage, 'first-member');
  await Promise.all(bodies.map(body => outbox.addMessage('connection', body)));
  return outbox;
}

async function flushAndListBodies(outbox: MessageOutbox): Promise<string[]> {
  const bodies: string[] = [];
  await outbox.flushMessages(async message => void bodies.push(message.body));
  return bodies;
}

test('messages from before a restart are sent first', async () => {
  const storage = createMemoryStorage();
  await createOutboxWith(['one', 'two'], storage);

  const outbox = await createOutboxWith(['three'], storage);

  expect(await flushAndListBodies(outbox)).toEqual(['one', 'two', 'three']);
});

test('a failed read at launch loses no stored message', async () => {
  const storage = createMemoryStorage();
  await createOutboxWith(['one'], storage);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));

  const outbox = await createOutboxWith(['two'], storage);

  expect(await flushAndListBodies(outbox)).toEqual(['one', 'two']);
});

test('an unreadable outbox refuses a new message', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('database is locked'));

  await expect(createOutboxWith(['one'], storage)).rejects.toThrow(UnreadableOutboxError);
});

test('another member on the same phone sends nothing of the first', async () => {
  const storage = createMemoryStorage();
  await createOutboxWith(['private'], storage);

  expect(await flushAndListBodies(createMessageOutbox(storage, 'second-member'))).toEqual([]);
});

test('a retry after a lost response repeats the idempotency key', async () => {
  const outbox = await createOutboxWith(['one']);
  const sendMessage = jest
    .fn<Promise<void>, [OutgoingMessage]>()
    .mockRejectedValueOnce(new NetworkError('timeout'));

  await outbox.flushMessages(sendMessage);
  await outbox.flushMessages(sendMessage);

  const keys = sendMessage.mock.calls.map(([message]) => message.idempotencyKey);
  expect(keys).toEqual([keys[0], keys[0]]);
});

test.each(['rate_limited', 'unauthenticated'] as const)(
  '%s keeps the messages in order',
  async code => {
    const outbox = await createOutboxWith(['one', 'two']);

    await outbox.flushMessages(jest.fn().mockRejectedValueOnce(createApiError(code)));

    expect(await flushAndListBodies(outbox)).toEqual(['one', 'two']);
  },
);

test('a refused message stays with its reason while later ones are sent', async () => {
  const outbox = await createOutboxWith(['refused', 'accepted']);

  await outbox.flushMessages(
    jest.fn().mockRejectedValueOnce(createApiError('conversation_closed')),
  );

  expect(outbox.store.getState().messages).toMatchObject([
    { body: 'refused', refusal: 'This conversation is closed.' },
  ]);
});
