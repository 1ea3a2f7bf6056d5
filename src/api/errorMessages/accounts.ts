import type { ErrorMessages } from './types';

export const accountsMessages = {
  invalid_credentials: 'That email and password do not match.',
  invalid_code: 'That code is not right. Check it and try again.',
} satisfies ErrorMessages;
