import type { ErrorMessages } from './types';

export const playerMessages = {} satisfies ErrorMessages;
