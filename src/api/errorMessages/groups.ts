import type { ErrorMessages } from './types';

export const groupsMessages = {} satisfies ErrorMessages;
