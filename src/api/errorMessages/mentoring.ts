import type { ErrorMessages } from './types';

export const mentoringMessages = {} satisfies ErrorMessages;
