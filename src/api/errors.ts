import { isAxiosError } from 'axios';

import type { ErrorCode, Schemas } from './types';

const RETRYABLE_CODES: readonly ErrorCode[] = ['unauthenticated', 'mfa_required', 'rate_limited'];

/** The server refused the request, so repeating it unchanged gives the same answer. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: Record<string, unknown>;

  constructor(status: number, body: Schemas['ErrorResponse']) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.details = body.details;
  }
}

/** No answer of the API arrived: the request may or may not have taken effect. */
export class NetworkError extends Error {
  /** Set when a proxy or a failing server answered. */
  readonly status: number | undefined;

  constructor(message: string, status?: number) {
    super(message);
    this.status = status;
  }
}

/** The session ended before the response arrived, so another person may now hold the phone. */
export class SessionEndedError extends Error {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server would refuse the same request again, also after a new sign-in. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !RETRYABLE_CODES.includes(error.code);
}

export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Schemas['ErrorResponse'] | undefined>(error)) {
    return error;
  }
  const { response } = error;
  if (response?.status === 413 && !response.data?.code) {
    // The body size limit answers before any route does, without our error format.
    return new ApiError(413, { code: 'payload_too_large', message: error.message, details: {} });
  }
  return response?.data?.code && response.status < 500
    ? new ApiError(response.status, response.data)
    : new NetworkError(error.message, response?.status);
}
