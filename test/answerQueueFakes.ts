import { ApiError } from '@/api/errors';
import type { ErrorCode } from '@/api/types';
import type { AttemptApi } from '@/services/answerQueue/attemptApi';
import type { ItemAnswer } from '@/services/answerQueue/localAttempt';
import type { Clock } from '@/services/types';

export const START_TIME = Date.parse('2027-03-01T09:00:00Z');

export function createApiError(status: number, code: ErrorCode): ApiError {
  return new ApiError(status, { code, message: code, details: {} });
}

export class FakeClock implements Clock {
  phoneTime = START_TIME;
  monotonicTime = 0;

  getCurrentTime = () => this.phoneTime;
  getMonotonicTime = () => this.monotonicTime;

  advanceTime(milliseconds: number): void {
    this.phoneTime += milliseconds;
    this.monotonicTime += milliseconds;
  }
}

/** The server's side of one attempt: for each item, the highest revision wins. */
export class FakeAttemptApi implements AttemptApi {
  private readonly answers = new Map<string, ItemAnswer>();
  isSubmitted = false;

  constructor(private readonly attemptId: string) {}

  getSelections(): Record<string, number[]> {
    return Object.fromEntries([...this.answers].map(([id, answer]) => [id, answer.optionIndexes]));
  }

  startAttempt(attemptId: string) {
    return this.fetchContent(attemptId);
  }

  async fetchContent(attemptId: string) {
    this.requireOpenAttempt(attemptId);
    const serverTime = new Date(START_TIME).toISOString();
    return {
      id: attemptId,
      state: 'started' as const,
      title: 'Career Interests',
      category: 'Interests',
      itemPrompt: '',
      startedAt: serverTime,
      closesAt: '2027-03-08T09:00:00Z',
      deadline: null,
      serverTime,
      items: [],
      answers: [...this.answers.values()],
    };
  }

  async saveAnswers(attemptId: string, answers: ItemAnswer[]) {
    this.requireOpenAttempt(attemptId);
    for (const answer of answers) {
      if (answer.revision > (this.answers.get(answer.itemId)?.revision ?? -1)) {
        this.answers.set(answer.itemId, answer);
      }
    }
  }

  async submitAttempt(attemptId: string, answers: ItemAnswer[]) {
    if (!this.isSubmitted) {
      await this.saveAnswers(attemptId, answers);
      this.isSubmitted = true;
    }
    const state = 'scored' as const;
    return { id: attemptId, state, isSyncedLate: false, ignoredAnswerCount: 0, scales: [] };
  }

  private requireOpenAttempt(attemptId: string): void {
    if (attemptId !== this.attemptId) {
      throw createApiError(404, 'not_found');
    }
    if (this.isSubmitted) {
      throw createApiError(409, 'attempt_submitted');
    }
  }
}
