import { findNextSetupStep } from './findNextSetupStep';

const STEP_NAMES = ['register', 'brand', 'subscribe', 'group'] as const;

test.each([
  [['register'], 'brand'],
  [['register', 'subscribe'], 'group'],
  [['register', 'subscribe', 'group'], 'brand'],
])('after %j the next step is %s', (doneNames, expectedName) => {
  const steps = STEP_NAMES.map(name => ({ name, isDone: doneNames.includes(name) }));

  expect(findNextSetupStep(steps)?.name).toBe(expectedName);
});
