import type { ErrorMessages } from './types';

export const institutionsMessages = {} satisfies ErrorMessages;
