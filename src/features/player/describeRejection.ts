import { playerMessages } from '@/api/errorMessages/player';
import type { ErrorCode } from '@/api/types';
import type { Rejection } from '@/services/answerQueue/localAttempt';

const FINAL_CODES: readonly ErrorCode[] = ['attempt_submitted', 'attempt_cancelled', 'not_found'];
const MISSING_ANSWER_CODES: readonly ErrorCode[] = ['attempt_empty', 'attempt_incomplete'];

interface RejectionDescription {
  reason: string;
  /** What can still bring the kept answers to the server. */
  action: 'open' | 'submit' | null;
}

export function describeRejection(
  { code, message }: Rejection,
  { isClosed, isDownloaded }: { isClosed: boolean; isDownloaded: boolean },
): RejectionDescription {
  if (FINAL_CODES.includes(code)) {
    return { reason: message, action: null };
  }
  const wasClosed = code === 'attempt_expired';
  if (!isClosed) {
    return { reason: wasClosed ? 'This test is open again.' : message, action: 'open' };
  }
  if (MISSING_ANSWER_CODES.includes(code)) {
    return {
      reason: 'This test closed with questions still blank. Ask staff to extend it.',
      action: null,
    };
  }
  // The items of a closed test cannot be downloaded again, but its answers can be submitted.
  return {
    reason: playerMessages.attempt_expired,
    action: wasClosed && isDownloaded ? 'open' : 'submit',
  };
}
