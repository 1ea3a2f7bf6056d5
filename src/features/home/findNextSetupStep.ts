import type { Schemas } from '@/api/types';

type SetupStep = Schemas['SetupStep'];

/** A logo is optional, so once a later step is done, a missing logo comes last. */
export function findNextSetupStep(steps: readonly SetupStep[]): SetupStep | undefined {
  const [firstOpenStep, secondOpenStep] = steps.filter(step => !step.isDone);
  const isLogoSkipped =
    firstOpenStep?.name === 'brand' && steps.some(step => step.isDone && step.name !== 'register');
  return isLogoSkipped && secondOpenStep ? secondOpenStep : firstOpenStep;
}
