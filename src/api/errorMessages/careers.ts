import type { ErrorMessages } from './types';

export const careersMessages = {} satisfies ErrorMessages;
