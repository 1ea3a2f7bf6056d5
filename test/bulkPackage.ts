import { ACCOUNTS } from '@dev/testAccounts';

import { fillField, pressButton, pressControl, selectOption } from './interactions';
import type { TestServer } from './server/testServer';

const UNSUBSCRIBED_TITLE = 'Work Values';

/** Gives the first institution a bulk package of one seat. Returns a reader of its usage. */
export async function buyOneSeatPackage(server: TestServer) {
  const operator = await server.createClient(ACCOUNTS.operator);
  const admin = await server.createClient(ACCOUNTS.admin);
  const catalog = await operator.get('/operator/assessments');
  const assessmentId = String(catalog.items.find(({ title }) => title === UNSUBSCRIBED_TITLE)?.id);
  const { id: subscriptionId } = await admin.post('/subscriptions', {
    body: { assessmentId, pricingModel: 'bulk', retailPrice: 2000 },
  });
  const payment = await admin.post('/payments', {
    body: { subscriptionId, seatCount: 1, method: 'bank_transfer' },
  });
  await operator.post('/operator/payments/{payment_id}/confirm', {
    path: { payment_id: payment.id },
    body: { externalRef: 'ONE-SEAT' },
  });

  return async function fetchPackageUsage() {
    const subscriptions = await admin.get('/assignable-subscriptions');
    const assignments = await admin.get('/assignments');
    return {
      seatsRemaining: subscriptions.items.find(({ id }) => id === subscriptionId)?.seatsRemaining,
      attemptCounts: assignments.items
        .filter(({ assessment }) => assessment.id === assessmentId)
        .map(({ counts }) => counts.total),
    };
  };
}

/** From the admin's Home, submits the builder with that package and both test candidates. */
export async function assignToTwoCandidates(): Promise<void> {
  await pressButton('Assign test');
  await selectOption('Assessment', UNSUBSCRIBED_TITLE);
  await pressButton(/^Individual candidates:/);
  for (const { email, fullName } of [ACCOUNTS.candidate, ACCOUNTS.secondCandidate]) {
    await fillField(/^Search/, email);
    await pressControl('checkbox', fullName);
  }
  await pressButton('Done');
  await pressButton('Review');
  await pressButton('Send invitations');
}
