import type { ReactElement } from 'react';

import { Banner, Button, EqualRow } from '@/components';
import { useConfirm } from '@/hooks/useConfirm';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { countPendingAnswers, type Rejection } from '@/services/answerQueue/localAttempt';
import { formatCount } from '@/utils/text';

import { hasClosed } from '../describeAttempt';
import { describeRejection } from '../describeRejection';
import { useQueueActions } from '../hooks/useQueueActions';
import type { AttemptInProgress } from '../listAttemptsInProgress';

interface RejectionNoticeProps {
  attempt: AttemptInProgress;
  rejection: Rejection;
  onOpen(): void;
}

/** Refused answers stay on the phone until the candidate sends or discards them. */
export function RejectionNotice({
  attempt,
  rejection,
  onOpen,
}: RejectionNoticeProps): ReactElement {
  const confirm = useConfirm();
  const currentTime = useCurrentTime();
  const { submitAttempt, discardAttempt } = useQueueActions(attempt.id);
  const pendingCount = countPendingAnswers(attempt.localAttempt);
  const keptAnswers = `This phone keeps ${formatCount(pendingCount, 'unsent answer')}.`;
  const { reason, action } = describeRejection(rejection, {
    isClosed: hasClosed(attempt, currentTime),
    isDownloaded: attempt.localAttempt.content !== null,
  });

  async function confirmDiscarding(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard the unsent answers?',
      message: 'They are deleted from this phone and cannot be recovered.',
      confirmLabel: 'Discard answers',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardAttempt();
    }
  }

  return (
    <>
      <Banner tone="danger" message={pendingCount ? `${reason} ${keptAnswers}` : reason} />
      <EqualRow>
        {pendingCount ? (
          <Button label="Discard" variant="dangerOutline" onPress={confirmDiscarding} />
        ) : (
          <Button label="Dismiss" variant="secondary" onPress={discardAttempt} />
        )}
        {action === 'open' && <Button label="Open test" onPress={onOpen} />}
        {action === 'submit' && <Button label="Submit late" onPress={submitAttempt} />}
      </EqualRow>
    </>
  );
}
