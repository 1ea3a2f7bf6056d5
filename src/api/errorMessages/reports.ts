import type { ErrorMessages } from './types';

export const reportsMessages = {} satisfies ErrorMessages;
