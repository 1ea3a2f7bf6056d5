import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Column, EmptyState, Skeleton, SkeletonBlock } from '@/components';
import { useOpenTab } from '@/hooks/useOpenTab';

import { useSubmissionStatus } from '../hooks/useSubmissionStatus';

interface PlayerStatusProps {
  receipt: Schemas['SubmissionReceipt'] | undefined;
  isSubmissionPending: boolean;
  errorMessage: string | undefined;
  onRetry(): void;
}

/** What the player shows before its items arrive, and after Submit. */
export function PlayerStatus(props: PlayerStatusProps): ReactElement {
  const { receipt, isSubmissionPending, errorMessage, onRetry } = props;
  const openTab = useOpenTab();
  const submissionStatus = useSubmissionStatus();
  const exitAction = { label: 'Back to assessments', onPress: () => openTab('Assessments') };

  if (receipt?.state === 'submitted') {
    return (
      <EmptyState
        icon="clock-check-outline"
        tone="warning"
        title="Synced late"
        message="Every answer is stored, but they arrived after the closing time. You get your result once staff accept them."
        action={exitAction}
      />
    );
  }
  if (receipt || isSubmissionPending) {
    return <EmptyState {...submissionStatus} secondaryAction={exitAction} />;
  }
  if (errorMessage) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This test did not open"
        message={errorMessage}
        action={{ label: 'Try again', onPress: onRetry }}
        secondaryAction={exitAction}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={120} />
      <Column gap="sm">
        {Array.from({ length: 5 }, (_, index) => (
          <SkeletonBlock key={index} height={56} />
        ))}
      </Column>
    </Skeleton>
  );
}
