import type { ErrorMessages } from './types';

export const careersMessages = {
  plan_full: ({ maxCount }) =>
    `A plan holds ${maxCount} steps. Delete a finished one to add another.`,
} satisfies ErrorMessages;
