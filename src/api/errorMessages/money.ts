import type { ErrorMessages } from './types';

export const moneyMessages = {} satisfies ErrorMessages;
