import type { ErrorMessages } from './types';

export const operatorMessages = {
  admin_still_active: 'This institution has an administrator, who can invite others.',
} satisfies ErrorMessages;
