import type { ErrorMessages } from './types';

export const reportsMessages = {
  template_name_taken: 'Another template has this name. Choose a different one.',
  template_limit_reached: ({ maxCount }) =>
    `You can keep ${maxCount} templates. Delete one to add another.`,
} satisfies ErrorMessages;
