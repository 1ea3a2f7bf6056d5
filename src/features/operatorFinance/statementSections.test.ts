import { describeOutcome } from './statementSections';

const PAID_TWICE_ROW = {
  rowNumber: 2,
  references: ['PL7K2M9QXD'],
  amount: 2000,
  currency: { code: 'USD', exponent: 2 },
  outcome: 'to_return' as const,
  returnReason: 'paid_twice' as const,
  matchesManualRecord: false,
};

test('a second transfer without a transaction ID warns of a reformatted statement', () => {
  expect(describeOutcome({ ...PAID_TWICE_ROW, hasTransactionId: false })).toContain('spreadsheet');
});

test('a second transfer with its own transaction ID has no such warning', () => {
  expect(describeOutcome({ ...PAID_TWICE_ROW, hasTransactionId: true })).not.toContain(
    'spreadsheet',
  );
});
