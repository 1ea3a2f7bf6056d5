import type { ErrorMessages } from './types';

export const operatorMessages = {} satisfies ErrorMessages;
