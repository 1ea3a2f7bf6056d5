import type { ErrorMessages } from './types';

export const assignmentsMessages = {} satisfies ErrorMessages;
