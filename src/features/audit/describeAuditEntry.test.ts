import { describeAuditDetails } from './describeAuditEntry';

const USD = { code: 'USD', exponent: 2 };

test('a role change names the person and both roles', () => {
  const entry = { subjectName: 'Esi Badu', details: { oldRole: 'mentor', role: 'admin' } };

  expect(describeAuditDetails(entry, USD)).toBe('Esi Badu · Mentor → Administrator');
});

test('a price change from zero shows both prices', () => {
  const entry = { subjectName: null, details: { oldPrice: 0, newPrice: 2050 } };

  expect(describeAuditDetails(entry, USD)).toBe('$0.00 → $20.50');
});

test('IDs are not shown', () => {
  const entry = { subjectName: null, details: { assessmentId: '5f0c', rowCount: 12 } };

  expect(describeAuditDetails(entry, USD)).toBe('12 rows');
});
