import type { ErrorMessages } from './types';

export const privacyMessages = {} satisfies ErrorMessages;
