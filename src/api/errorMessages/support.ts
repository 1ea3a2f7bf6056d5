import type { ErrorMessages } from './types';

export const supportMessages = {} satisfies ErrorMessages;
