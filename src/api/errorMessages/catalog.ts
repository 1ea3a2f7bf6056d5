import type { ErrorMessages } from './types';

export const catalogMessages = {} satisfies ErrorMessages;
