import type { ErrorCode, Schemas } from '@/api/types';

export type ItemAnswer = Schemas['ItemAnswer'];
export type AnswersByItem = Record<string, ItemAnswer>;
export type AttemptContent = Omit<Schemas['StartedAttempt'], 'answers' | 'serverTime'>;

export interface Rejection {
  code: ErrorCode;
  message: string;
}

/** What the server may not have yet. It outlives the session. */
export interface QueueEntry {
  title: string;
  pendingAnswers: AnswersByItem;
  isSubmissionPending: boolean;
  /** Why the server refused the entry. It is kept, but not sent again until the candidate acts. */
  rejection: Rejection | null;
}

/** A copy of what the server has. It is erased with the session. */
export interface CacheEntry {
  content: AttemptContent | null;
  savedAnswers: AnswersByItem;
}

export type LocalAttempt = QueueEntry & CacheEntry;

export const EMPTY_ATTEMPT: LocalAttempt = {
  title: '',
  pendingAnswers: {},
  isSubmissionPending: false,
  rejection: null,
  content: null,
  savedAnswers: {},
};

/** Keeps the highest revision of each item. */
export function mergeAnswers(known: AnswersByItem, answers: readonly ItemAnswer[]): AnswersByItem {
  const newer = answers.filter(
    ({ itemId, revision }) => revision > (known[itemId]?.revision ?? -1),
  );
  return { ...known, ...Object.fromEntries(newer.map(answer => [answer.itemId, answer])) };
}

export function getCurrentAnswers(attempt: LocalAttempt): AnswersByItem {
  return mergeAnswers(attempt.savedAnswers, Object.values(attempt.pendingAnswers));
}

export function isAnswered(answer: ItemAnswer | undefined): boolean {
  return Boolean(answer?.optionIndexes.length);
}

export function countAnswers(attempt: LocalAttempt): number {
  return Object.values(getCurrentAnswers(attempt)).filter(isAnswered).length;
}

export function countPendingAnswers(attempt: QueueEntry): number {
  return Object.keys(attempt.pendingAnswers).length;
}

export function isSendable(attempt: QueueEntry): boolean {
  return !attempt.rejection && (attempt.isSubmissionPending || countPendingAnswers(attempt) > 0);
}

/** An answer that was changed while `sentAnswers` were in flight stays pending. */
export function acknowledgeAnswers(
  attempt: LocalAttempt,
  sentAnswers: readonly ItemAnswer[],
): Partial<LocalAttempt> {
  const sentRevisions = new Map(sentAnswers.map(answer => [answer.itemId, answer.revision]));
  const unsentAnswers = Object.values(attempt.pendingAnswers).filter(
    answer => answer.revision !== sentRevisions.get(answer.itemId),
  );
  return {
    savedAnswers: mergeAnswers(attempt.savedAnswers, sentAnswers),
    pendingAnswers: mergeAnswers({}, unsentAnswers),
  };
}
