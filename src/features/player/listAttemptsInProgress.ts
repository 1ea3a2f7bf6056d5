import type { AttemptSummary } from '@/hooks/api/useAttempts';
import {
  type AttemptContent,
  countAnswers,
  EMPTY_ATTEMPT,
  isSendable,
  type LocalAttempt,
} from '@/services/answerQueue/localAttempt';

const OPEN_STATES: readonly AttemptSummary['state'][] = ['invited', 'paid', 'started'];

export interface AttemptInProgress extends Pick<
  AttemptSummary,
  'id' | 'state' | 'title' | 'category' | 'closesAt' | 'deadline' | 'itemCount' | 'answeredCount'
> {
  localAttempt: LocalAttempt;
}

/** Joins the server's list with this phone's queue, either of which can be ahead of the other. */
export function listAttemptsInProgress(
  summaries: readonly AttemptSummary[],
  localAttempts: Record<string, LocalAttempt>,
): AttemptInProgress[] {
  const listedTests = summaries.flatMap(summary => {
    const localAttempt = localAttempts[summary.id] ?? EMPTY_ATTEMPT;
    const content = getCurrentContent(localAttempt, summary);
    const isStartedHere = content !== null && OPEN_STATES.includes(summary.state);
    const hasUnsentWork = isSendable(localAttempt) || localAttempt.rejection !== null;
    const answeredCount = Math.max(summary.answeredCount, countAnswers(localAttempt));
    const deadline = summary.deadline ?? content?.deadline ?? null;
    return summary.state === 'started' || isStartedHere || hasUnsentWork
      ? [{ ...summary, deadline, answeredCount, localAttempt }]
      : [];
  });
  const unlistedTests = Object.values(localAttempts).flatMap(localAttempt => {
    const { content } = localAttempt;
    const answeredCount = countAnswers(localAttempt);
    return content && !summaries.some(summary => summary.id === content.id)
      ? [{ ...content, itemCount: content.items.length, answeredCount, localAttempt }]
      : [];
  });
  return [...unlistedTests, ...listedTests];
}

/** A restart by staff invalidates an earlier download and its deadline. */
function getCurrentContent(
  { content }: LocalAttempt,
  { restartedAt }: AttemptSummary,
): AttemptContent | null {
  const isOutdated =
    content && restartedAt && Date.parse(content.startedAt) < Date.parse(restartedAt);
  return isOutdated ? null : content;
}
