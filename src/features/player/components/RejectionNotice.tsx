import type { ReactElement } from 'react';

import { Banner, Button, EqualRow } from '@/components';
import { useConfirm } from '@/hooks/useConfirm';
import { countPendingAnswers } from '@/services/answerQueue/localAttempt';
import { formatCount } from '@/utils/text';

import { useQueueActions } from '../hooks/useQueueActions';
import type { TestInProgress } from '../listTestsInProgress';

interface RejectionNoticeProps {
  test: TestInProgress;
  reason: string;
  onOpen(): void;
}

/** Refused answers stay on the phone until the candidate sends or discards them. */
export function RejectionNotice({ test, reason, onOpen }: RejectionNoticeProps): ReactElement {
  const confirm = useConfirm();
  const { submitAttempt, discardAttempt } = useQueueActions(test.id);
  const pendingCount = countPendingAnswers(test.localAttempt);
  const keptAnswers = `This phone keeps ${formatCount(pendingCount, 'unsent answer')}.`;
  // The items of a closed test cannot be downloaded again, but its answers can be submitted.
  const canOpen = test.state !== 'expired' || test.localAttempt.content !== null;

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
        <Button label="Discard" variant="dangerOutline" onPress={confirmDiscarding} />
        <Button
          label={canOpen ? 'Open test' : 'Submit late'}
          onPress={canOpen ? onOpen : submitAttempt}
        />
      </EqualRow>
    </>
  );
}
