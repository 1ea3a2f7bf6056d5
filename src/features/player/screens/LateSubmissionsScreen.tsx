import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { type ReactElement, useState } from 'react';

import {
  Avatar,
  Badge,
  Button,
  EmptyState,
  FilterChips,
  HelpButton,
  ListRow,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
} from '@/components';
import {
  type AttemptSummary,
  useAcceptAllLateSubmissions,
  useAcceptLateSubmission,
  useLateSubmissions,
} from '@/hooks/api/useAttempts';
import { useConfirm } from '@/hooks/useConfirm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime } from '@/utils/dates';

const STATE_OPTIONS = [
  { value: 'submitted', label: 'Waiting' },
  { value: 'scored', label: 'Scored' },
] as const;

const HELP_STEPS = [
  'A phone without a connection keeps the answers, and sends them when it is back online.',
  'A test that arrives after the closing time waits here. Accepting it scores it and tells the candidate.',
  'A timed test that arrives after its own time limit, but before the closing time, is scored at once and listed under Scored.',
];

export function LateSubmissionsScreen(): ReactElement {
  const assignmentId = useRouteParams<'LateSubmissions'>()?.assignmentId;
  const [state, setState] = useState<'submitted' | 'scored'>('submitted');
  const query = useLateSubmissions(state, assignmentId);
  const acceptAllSubmissions = useAcceptAllLateSubmissions();
  const confirm = useConfirm();
  const canAcceptAll = state === 'submitted' && (query.data?.length ?? 0) > 1;

  async function confirmAcceptingAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Accept every waiting submission?',
      message: 'They are scored and the candidates get their results. This cannot be undone.',
      confirmLabel: 'Accept and score',
    });
    if (isConfirmed) {
      acceptAllSubmissions.mutate({ assignmentId });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Late submissions"
          actions={<HelpButton title="About late submissions" steps={HELP_STEPS} />}
        />
      }
      footer={
        canAcceptAll && (
          <Button
            label="Accept all"
            isBusy={acceptAllSubmissions.isPending}
            onPress={confirmAcceptingAll}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={query.data}
        getKey={attempt => attempt.id}
        header={<FilterChips options={STATE_OPTIONS} value={state} onChange={setState} />}
        getSectionTitle={attempt => attempt.title}
        renderRow={attempt => <LateSubmissionRow key={attempt.id} attempt={attempt} />}
        empty={
          <EmptyState
            icon="clock-check-outline"
            title={state === 'submitted' ? 'Nothing is waiting' : 'None scored yet'}
            message="Tests that reach us after their deadline appear here, with every answer."
          />
        }
      />
    </Screen>
  );
}

function LateSubmissionRow({ attempt }: { attempt: AttemptSummary }): ReactElement {
  const navigation = useStackNavigation();
  const { timeZone } = useInstitution();
  const acceptSubmission = useAcceptLateSubmission();
  const { id, candidateName, submittedAt } = attempt;
  const dueAt = attempt.deadline ?? attempt.closesAt;
  const isScored = attempt.state === 'scored';
  return (
    <ListRow
      leading={<Avatar name={candidateName} />}
      title={candidateName}
      subtitle={
        submittedAt &&
        `Arrived ${formatDateTime(submittedAt, timeZone)}, ${formatDistanceStrict(submittedAt, dueAt)} late`
      }
      trailing={
        isScored ? undefined : (
          <Button
            label="Accept"
            variant="secondary"
            isCompact
            isBusy={acceptSubmission.isPending}
            onPress={() => acceptSubmission.mutate(id)}
          />
        )
      }
      onPress={
        isScored ? () => navigation.navigate('IndividualReport', { attemptId: id }) : undefined
      }
    >
      <Row>
        <Badge label="Synced late" tone="warning" />
      </Row>
    </ListRow>
  );
}
