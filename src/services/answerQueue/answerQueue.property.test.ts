import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import fc from 'fast-check';

import { NetworkError } from '@/api/errors';
import { createApiError, FakeAttemptApi, FakeClock } from '@test/answerQueueFakes';
import { createMemoryStorage } from '@test/fakeServices';

import { type AnswerQueue, createAnswerQueue } from './answerQueue';
import { ATTEMPT_CACHE_KEY } from './queueStorage';

const OUTCOMES = ['delivered', 'requestLost', 'responseLost', 'timedOut', 'unauthorized'] as const;

interface PendingRequest {
  execute(): Promise<unknown>;
  deliver(): void;
  reject(error: Error): void;
}

class Owner {
  readonly server: FakeAttemptApi;
  readonly expectedSelections: Record<string, number[]> = {};
  hasSubmitted = false;

  /** `id` names both the membership and its attempt. */
  constructor(readonly id: string) {
    this.server = new FakeAttemptApi(id);
  }
}

/** A shared phone whose requests wait until the schedule decides their outcome. */
class SimulatedPhone {
  readonly owners = [new Owner('elodie'), new Owner('yaw')] as const;
  readonly clock = new FakeClock();
  readonly requests: PendingRequest[] = [];
  private readonly storage = createMemoryStorage();
  private owner = this.owners[0];
  queue = this.createQueue();

  async restartApp(): Promise<void> {
    this.queue = this.createQueue();
    await this.queue.store.restoreState();
    void Promise.allSettled([this.queue.resumeAttempt(this.owner.id), this.queue.flushQueue()]);
  }

  async signIn(owner: Owner): Promise<void> {
    this.owner = owner;
    await this.storage.removeItem(ATTEMPT_CACHE_KEY);
    await this.restartApp();
  }

  async answerItem(itemId: string, optionIndexes: number[]): Promise<void> {
    if (this.isPlayerOpen()) {
      await this.queue.queueAnswer(this.owner.id, itemId, optionIndexes);
      this.owner.expectedSelections[itemId] = optionIndexes;
    }
  }

  async submitAttempt(): Promise<void> {
    if (this.isPlayerOpen()) {
      await this.queue.queueSubmission(this.owner.id);
      this.owner.hasSubmitted = true;
    }
  }

  async settleRequest(index: number, outcome: (typeof OUTCOMES)[number]): Promise<void> {
    const [request] = this.requests.splice(index % this.requests.length, 1);
    if (!request || outcome === 'delivered') {
      return request?.deliver();
    }
    if (outcome === 'unauthorized') {
      request.reject(createApiError(401, 'unauthenticated'));
      await waitForMicrotasks();
      return this.signIn(this.owner);
    }
    if (outcome === 'responseLost') {
      await Promise.allSettled([request.execute()]);
    } else if (outcome === 'timedOut') {
      // The phone gives up, but the request can still arrive after newer ones.
      this.requests.push(request);
    }
    request.reject(new NetworkError(outcome));
  }

  async deliverNewestRequestsFirst(): Promise<void> {
    do {
      await this.settleRequest(this.requests.length - 1, 'delivered');
      await waitForMicrotasks();
    } while (this.requests.length > 0);
  }

  private isPlayerOpen(): boolean {
    const attempt = this.queue.store.getState().attempts[this.owner.id];
    return Boolean(attempt?.content) && !this.owner.hasSubmitted;
  }

  private createQueue(): AnswerQueue {
    const { id, server } = this.owner;
    const queue: AnswerQueue = createAnswerQueue({
      membershipId: id,
      storage: this.storage,
      clock: this.clock,
      isSessionOpen: () => this.queue === queue,
      attemptApi: {
        startAttempt: (...args) => this.sendRequest(() => server.startAttempt(...args)),
        fetchContent: (...args) => this.sendRequest(() => server.fetchContent(...args)),
        saveAnswers: (...args) => this.sendRequest(() => server.saveAnswers(...args)),
        submitAttempt: (...args) => this.sendRequest(() => server.submitAttempt(...args)),
      },
    });
    return queue;
  }

  private sendRequest<Response>(execute: () => Promise<Response>): Promise<Response> {
    return new Promise((resolve, reject) =>
      this.requests.push({ execute, reject, deliver: () => void execute().then(resolve, reject) }),
    );
  }
}

type Step = (phone: SimulatedPhone) => unknown;

/** A step prints as a call, so that a counterexample reads as a schedule. */
function defineStep<Args extends unknown[]>(
  name: string,
  weight: number,
  args: fc.Arbitrary<Args>,
  run: (phone: SimulatedPhone, ...args: Args) => unknown,
): fc.WeightedArbitrary<Step> {
  const arbitrary = args.map(values =>
    Object.assign((phone: SimulatedPhone) => run(phone, ...values), {
      [fc.toStringMethod]: () => name + fc.stringify(values),
    }),
  );
  return { weight, arbitrary };
}

const steps = fc.oneof(
  defineStep(
    'answer',
    30,
    fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.subarray([0, 1, 2])),
    (phone, ...args) => phone.answerItem(...args),
  ),
  defineStep('deliver', 15, fc.tuple(fc.nat(9)), (phone, index) =>
    phone.settleRequest(index, 'delivered'),
  ),
  defineStep('settle', 15, fc.tuple(fc.nat(9), fc.constantFrom(...OUTCOMES)), (phone, ...args) =>
    phone.settleRequest(...args),
  ),
  defineStep('wait', 5, fc.tuple(fc.nat(5_000)), (phone, delayMs) =>
    phone.clock.advanceTime(delayMs),
  ),
  defineStep(
    'setClock',
    4,
    fc.tuple(fc.integer({ min: -1e7, max: 1e7 })),
    (phone, offsetMs) => (phone.clock.phoneTime += offsetMs),
  ),
  defineStep('restart', 4, fc.tuple(), phone => phone.restartApp()),
  defineStep('switchAccount', 3, fc.tuple(fc.constantFrom(0, 1)), (phone, index) =>
    phone.signIn(phone.owners[index]),
  ),
  defineStep('submit', 1, fc.tuple(), phone => phone.submitAttempt()),
);

test("the server ends with each owner's last answers after any of 1,000 schedules", async () => {
  const property = fc.asyncProperty(
    fc.array(steps, { maxLength: 120, size: 'max' }),
    async schedule => {
      const phone = new SimulatedPhone();
      await phone.restartApp();
      await phone.deliverNewestRequestsFirst();

      for (const runStep of schedule) {
        await runStep(phone);
        void phone.queue.flushQueue();
        await waitForMicrotasks();
      }

      for (const owner of phone.owners) {
        await phone.signIn(owner);
        await phone.deliverNewestRequestsFirst();
        expect(owner.server.getSelections()).toEqual(owner.expectedSelections);
        expect(owner.server.isSubmitted).toBe(owner.hasSubmitted);
      }
    },
  );

  await fc.assert(property, { seed: 20270301, numRuns: 1_000 });
});
