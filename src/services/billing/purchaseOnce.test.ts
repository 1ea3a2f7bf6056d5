import { createFakeBilling } from '@dev/fakes/billing';

import { purchaseOnce } from './purchaseOnce';
import { createReferenceBilling } from './referenceBilling';

test('a purchase by reference stays pending', async () => {
  expect(await purchaseOnce(createReferenceBilling(), 'PL1')).toMatchObject({ status: 'pending' });
});

test('a hanging purchase is restored instead of repeated', async () => {
  const billing = createFakeBilling();
  billing.behavior = 'hang';
  void billing.purchase('PL1');

  expect(await purchaseOnce(billing, 'PL1')).toMatchObject({ status: 'succeeded' });
});

test('the result of another product is not reused', async () => {
  const billing = createFakeBilling();
  await billing.purchase('PL1');
  billing.behavior = 'fail';

  expect(await purchaseOnce(billing, 'PL2')).toMatchObject({ productId: 'PL2', status: 'failed' });
});
