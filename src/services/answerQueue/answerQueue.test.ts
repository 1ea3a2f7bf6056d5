import { NetworkError } from '@/api/errors';
import { createApiError, FakeAttemptApi, FakeClock, START_TIME } from '@test/answerQueueFakes';
import { createMemoryStorage } from '@test/fakeServices';

import { createAnswerQueue } from './answerQueue';
import { ATTEMPT_CACHE_KEY, hasUnsentAnswers } from './queueStorage';

const ATTEMPT_ID = 'attempt';

async function setUpQueue() {
  const server = new FakeAttemptApi(ATTEMPT_ID);
  const storage = createMemoryStorage();
  const clock = new FakeClock();
  const session = { isOpen: true };
  function createQueue(membershipId = 'elodie') {
    return createAnswerQueue({
      membershipId,
      attemptApi: server,
      storage,
      clock,
      isSessionOpen: () => session.isOpen,
    });
  }
  async function restoreQueue(membershipId?: string) {
    const queue = createQueue(membershipId);
    await queue.store.restoreState();
    return queue;
  }
  const queue = await restoreQueue();
  await queue.startAttempt(ATTEMPT_ID);
  const saveAnswers = jest.spyOn(server, 'saveAnswers');
  return { queue, server, storage, session, createQueue, restoreQueue, saveAnswers };
}

test('a long queue is sent in one request', async () => {
  const { queue, server, saveAnswers } = await setUpQueue();
  for (let index = 0; index < 60; index++) {
    await queue.queueAnswer(ATTEMPT_ID, `item${index}`, [1]);
  }

  await queue.flushQueue();

  expect(saveAnswers).toHaveBeenCalledTimes(1);
  expect(Object.keys(server.getSelections())).toHaveLength(60);
});

test('an answer changed during its request is sent again', async () => {
  const { queue, server, saveAnswers } = await setUpQueue();
  await queue.queueAnswer(ATTEMPT_ID, 'item', [1]);
  saveAnswers.mockImplementationOnce(() => queue.queueAnswer(ATTEMPT_ID, 'item', [2]));

  await queue.flushQueue();

  expect(server.getSelections()).toEqual({ item: [2] });
});

test('a new answer beats one from a phone whose clock ran ahead', async () => {
  const { queue, server } = await setUpQueue();
  const revision = START_TIME + 3_600_000;
  await server.saveAnswers(ATTEMPT_ID, [{ itemId: 'item', optionIndexes: [1], revision }]);
  await queue.resumeAttempt(ATTEMPT_ID);

  await queue.queueAnswer(ATTEMPT_ID, 'item', [2]);
  await queue.flushQueue();

  expect(server.getSelections()).toEqual({ item: [2] });
});

test.each([
  new NetworkError('Bad gateway', 502),
  createApiError(401, 'unauthenticated'),
  createApiError(429, 'rate_limited'),
])('the failure %p is retried', async error => {
  const { queue, server, saveAnswers } = await setUpQueue();
  await queue.queueAnswer(ATTEMPT_ID, 'item', [1]);
  saveAnswers.mockRejectedValueOnce(error);

  await queue.flushQueue();
  await queue.flushQueue();

  expect(server.getSelections()).toEqual({ item: [1] });
});

test('an answer that the phone cannot store is reported and still sent', async () => {
  const { queue, server, storage } = await setUpQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await expect(queue.queueAnswer(ATTEMPT_ID, 'item', [1])).rejects.toThrow('disk is full');
  await queue.flushQueue();

  expect(server.getSelections()).toEqual({ item: [1] });
});

test('a full storage does not keep an attempt from opening', async () => {
  const { queue, storage } = await setUpQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await queue.resumeAttempt(ATTEMPT_ID);

  expect(queue.store.getState().hasStorageError).toBe(true);
});

test('an answer is stored even if the cache is not', async () => {
  const { storage, restoreQueue } = await setUpQueue();
  const queue = await restoreQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('value is too large'));

  await queue.queueAnswer(ATTEMPT_ID, 'item', [1]);

  expect(await hasUnsentAnswers(storage, 'elodie')).toBe(true);
});

test('a submission queued before the storage was read keeps the stored answers', async () => {
  const { queue, server, createQueue } = await setUpQueue();
  await queue.queueAnswer(ATTEMPT_ID, 'item', [1]);
  const unrestoredQueue = createQueue();

  await unrestoredQueue.queueSubmission(ATTEMPT_ID);
  await unrestoredQueue.flushQueue();

  expect(server.getSelections()).toEqual({ item: [1] });
});

test('invalid JSON in the storage does not block the queue', async () => {
  const { storage, restoreQueue } = await setUpQueue();
  storage.entries.forEach((json, key) => storage.entries.set(key, json.slice(0, -1)));

  const queue = await restoreQueue();

  expect(queue.store.getState().attempts).toEqual({});
});

test('a write that waits during sign-out does not bring the erased cache back', async () => {
  const { storage, session, restoreQueue } = await setUpQueue();
  const write = (await restoreQueue()).queueAnswer(ATTEMPT_ID, 'item', [1]);

  session.isOpen = false;
  await storage.removeItem(ATTEMPT_CACHE_KEY);
  await write;

  expect(await storage.getItem(ATTEMPT_CACHE_KEY)).toBeNull();
});

test('another membership restores nothing of the queue', async () => {
  const { queue, restoreQueue } = await setUpQueue();
  await queue.queueAnswer(ATTEMPT_ID, 'item', [1]);

  const otherQueue = await restoreQueue('yaw');

  expect(otherQueue.store.getState().attempts).toEqual({});
});

describe('after a permanent rejection', () => {
  async function setUpRejectedQueue() {
    const context = await setUpQueue();
    context.saveAnswers.mockRejectedValueOnce(createApiError(409, 'attempt_expired'));
    await context.queue.queueAnswer(ATTEMPT_ID, 'item', [1]);
    await context.queue.flushQueue();
    return { ...context, queue: await context.restoreQueue() };
  }

  test('the answer is kept with the reason', async () => {
    const { queue } = await setUpRejectedQueue();

    expect(queue.store.getState().attempts[ATTEMPT_ID]).toMatchObject({
      pendingAnswers: { item: { optionIndexes: [1] } },
      rejection: { code: 'attempt_expired' },
    });
  });

  test('the answer is not retried', async () => {
    const { queue, saveAnswers } = await setUpRejectedQueue();

    await queue.flushQueue();

    expect(saveAnswers).toHaveBeenCalledTimes(1);
  });

  test.each(['resumeAttempt', 'queueSubmission'] as const)(
    '%s sends the answer again',
    async action => {
      const { queue, server } = await setUpRejectedQueue();

      await queue[action](ATTEMPT_ID);
      await queue.flushQueue();

      expect(server.getSelections()).toEqual({ item: [1] });
    },
  );
});
