import {
  assignmentSchema,
  type AssignmentValues,
  buildCreation,
  createDefaultValues,
  suggestClosingTime,
} from './assignmentForm';

const CURRENT_TIME = Date.parse('2027-03-01T09:12:30Z');

function createValues(overrides: Partial<AssignmentValues>): AssignmentValues {
  const params = { subscriptionId: 'subscription', groupIds: ['group'] };
  return { ...createDefaultValues(params, CURRENT_TIME, 'Africa/Accra'), ...overrides };
}

test.each([
  ['Africa/Accra', '2027-03-15T17:00:00.000Z'],
  ['Asia/Kolkata', '2027-03-15T11:30:00.000Z'],
  ['America/Los_Angeles', '2027-03-16T00:00:00.000Z'],
])('the suggested closing time is 17:00 in %s', (timeZone, expectedTime) => {
  expect(suggestClosingTime(CURRENT_TIME, timeZone).toISOString()).toBe(expectedTime);
});

test.each<[string, Partial<AssignmentValues>]>([
  ['Choose at least one group or candidate', { groupIds: [] }],
  ['Choose a time after the opening', { closesAt: new Date('2027-03-01T09:12:00Z') }],
  ['Choose the group that newcomers join', { mode: 'self_register' }],
  ['Enter a number from 1', { mode: 'self_register', destinationGroupId: 'group', seatLimit: '0' }],
])('the form reports "%s"', async (message, overrides) => {
  await expect(assignmentSchema.validate(createValues(overrides))).rejects.toThrow(message);
});

test('named candidates are enough without a group', () => {
  expect(
    assignmentSchema.isValidSync(createValues({ groupIds: [], candidateIds: ['candidate'] })),
  ).toBe(true);
});

test('a manual assignment omits a seat limit typed earlier', () => {
  expect(buildCreation(createValues({ seatLimit: '30' }), 'key')).not.toHaveProperty('seatLimit');
});

test.each([
  ['100000', true],
  ['100001', false],
])('a seat limit of %s is valid: %s', (seatLimit, isValid) => {
  const values = createValues({ mode: 'self_register', destinationGroupId: 'group', seatLimit });

  expect(assignmentSchema.isValidSync(values)).toBe(isValid);
});
