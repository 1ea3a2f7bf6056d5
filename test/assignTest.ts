import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { ACCOUNTS } from '@dev/testAccounts';

import { pressButton, pressControl } from './interactions';
import type { TestServer } from './server/testServer';
import { launchApp } from './testPhone';

const ITEM_COUNT = 4;

interface TestOptions {
  isTimed?: boolean;
  closesInMin?: number;
  payer?: Schemas['Payer'];
}

/** Publishes a new 20-minute test of four items, and assigns it to the first test candidate. */
export async function assignTest(
  server: TestServer,
  { isTimed = false, closesInMin = 600, payer = 'institution' }: TestOptions = {},
) {
  const operator = await server.createClient(ACCOUNTS.operator);
  const admin = await server.createClient(ACCOUNTS.admin);
  const title = `Team Roles ${randomUUID().slice(0, 8)}`;
  const recommendations = { low: 'Try a club.', middle: 'Keep going.', high: 'Lead a club.' };
  const assessment = await operator.post('/operator/assessments', {
    body: {
      title,
      description: 'Shows how you work with others.',
      category: 'Personality',
      durationMin: 20,
      isTimed,
      hasTotalScore: false,
      wholesaleCost: 500,
      currency: 'USD',
      scales: [
        {
          key: 'teamwork',
          name: 'Teamwork',
          description: 'Working together.',
          minScore: 0,
          maxScore: 1,
          recommendations,
        },
      ],
      items: Array.from({ length: ITEM_COUNT }, (_, index) => ({
        text: `Statement ${index + 1}`,
        type: 'single' as const,
        scaleKey: 'teamwork',
        isReversed: false,
        options: [
          { label: 'Often', score: 1 },
          { label: 'Rarely', score: 0 },
        ],
      })),
    },
  });
  await operator.post('/operator/assessments/{assessment_id}/publish', {
    path: { assessment_id: assessment.id },
  });
  const { id: subscriptionId } = await admin.post('/subscriptions', {
    body: { assessmentId: assessment.id, pricingModel: 'per_test', retailPrice: 2000 },
  });
  const payment = await admin.post('/payments', {
    body: { subscriptionId, seatCount: 1, method: 'bank_transfer' },
  });
  await operator.post('/operator/payments/{payment_id}/confirm', {
    path: { payment_id: payment.id },
    body: { externalRef: title },
  });
  const candidates = await admin.get('/candidates', {
    query: { search: ACCOUNTS.candidate.email },
  });
  const { id: assignmentId } = await admin.post('/assignments', {
    body: {
      subscriptionId,
      groupIds: [],
      candidateIds: candidates.items.map(candidate => candidate.id),
      opensAt: new Date(server.getCurrentTime() - 60_000).toISOString(),
      closesAt: new Date(server.getCurrentTime() + closesInMin * 60_000).toISOString(),
      payer,
      mode: 'manual',
      idempotencyKey: randomUUID(),
    },
  });

  /** Signs in afresh, so that it also works after the clock has passed an idle timeout. */
  async function fetchAttempt() {
    const candidate = await server.createClient(ACCOUNTS.candidate);
    const [attempt] = (await candidate.get('/attempts', { query: { assignmentId } })).items;
    if (!attempt) {
      throw new Error(`assignment ${assignmentId} has no attempt`);
    }
    return attempt;
  }
  return { title, assignmentId, fetchAttempt };
}

export async function startTest(title: string): Promise<void> {
  await pressButton(title);
  await pressButton('Start test');
  await screen.findByText(`Question 1 of ${ITEM_COUNT}`);
}

/** Assigns a new test and opens its first item on a new phone. */
export async function launchStartedTest(server: TestServer, options?: TestOptions) {
  const assignment = await assignTest(server, options);
  const { id: attemptId } = await assignment.fetchAttempt();
  const phone = await launchApp(server, ACCOUNTS.candidate);
  await startTest(assignment.title);
  return { ...assignment, attemptId, phone };
}

/** Presses the first match, because lists show the newest attempt first. */
export async function pressNewestButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await Promise.all(buttons.slice(0, 1).map(button => fireEventAsync.press(button)));
}

/** Answers the first `itemCount` items, letting the player advance by itself. */
export async function answerItems(itemCount: number): Promise<void> {
  for (let number = 1; number <= itemCount; number++) {
    await screen.findByText(`Question ${number} of ${ITEM_COUNT}`);
    await pressControl('radio', 'Often');
  }
}

export async function finishTest(): Promise<void> {
  await answerItems(ITEM_COUNT);
  await pressButton('Finish');
  await pressButton('Submit');
  await pressButton('Submit answers');
}
