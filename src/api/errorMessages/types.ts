import type { ErrorCode } from '../types';

/** What a user reads for an error code. A function receives the error's `details`. */
export type ErrorMessage = string | ((details: Record<string, unknown>) => string);

export type ErrorMessages = Partial<Record<ErrorCode, ErrorMessage>>;
