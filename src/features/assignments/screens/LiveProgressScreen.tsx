import { type ReactElement, type ReactNode, useState } from 'react';

import {
  FilterChips,
  HelpButton,
  QueryBody,
  QueryView,
  DetailSkeleton,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { describeAudience } from '@/components/assignments/assignmentText';
import { useAssignments } from '@/hooks/api/useAssignments';
import { useCachedDashboard } from '@/hooks/api/useDashboard';
import { useLiveProgress } from '@/hooks/api/useProgress';
import { useRouteParams } from '@/hooks/useRouteParams';

import { NoAssignments } from '../components/NoAssignments';
import { LiveProgressContent } from '../components/progress/LiveProgressContent';
import { RemindButton } from '../components/progress/RemindButton';

const HELP_STEPS = [
  'The figures change as candidates answer. Without a live connection they refresh every minute.',
  'Tap a count or a group to see its people.',
  'Someone in two groups appears in both, and counts once in the total.',
  'Answers given offline appear once that phone is back online.',
];

const header = (
  <ScreenHeader
    title="Live progress"
    actions={<HelpButton title="How live progress works" steps={HELP_STEPS} />}
  />
);

export function LiveProgressScreen(): ReactElement {
  const assignmentId = useRouteParams<'LiveProgress'>()?.assignmentId;
  return assignmentId ? (
    <AssignmentProgress assignmentId={assignmentId} />
  ) : (
    <ActiveAssignmentsProgress />
  );
}

function ActiveAssignmentsProgress(): ReactElement {
  const assignmentsQuery = useAssignments('active');
  // Home has loaded the same first assignment, so its progress need not wait for the list.
  const cachedAssignments = useCachedDashboard()?.activeAssignments;
  const [selectedId, setSelectedId] = useState<string>();
  const options = (assignmentsQuery.data ?? []).map(assignment => ({
    value: assignment.id,
    label: `${assignment.assessment.title} · ${describeAudience(assignment)}`,
  }));
  const assignmentId = selectedId ?? (assignmentsQuery.data ?? cachedAssignments)?.[0]?.id;
  if (!assignmentId) {
    return (
      <Screen header={header}>
        <QueryBody query={assignmentsQuery}>{() => <NoAssignments status="active" />}</QueryBody>
      </Screen>
    );
  }
  return (
    <AssignmentProgress
      assignmentId={assignmentId}
      picker={
        options.length > 1 && (
          <FilterChips options={options} value={assignmentId} onChange={setSelectedId} />
        )
      }
    />
  );
}

function AssignmentProgress({
  assignmentId,
  picker,
}: {
  assignmentId: string;
  picker?: ReactNode;
}): ReactElement {
  const progressQuery = useLiveProgress(assignmentId);
  const { data } = progressQuery;
  const remindableCount = data?.assignment.status === 'active' ? data.remindableCount : 0;
  return (
    <Screen
      header={header}
      footer={
        remindableCount > 0 && (
          <RemindButton assignmentId={assignmentId} candidateCount={remindableCount} />
        )
      }
    >
      <ScrollBody onRefresh={progressQuery.refetch}>
        {picker}
        <QueryView query={progressQuery} skeleton={<DetailSkeleton />}>
          {progress => (
            <LiveProgressContent progress={progress} updatedAt={progressQuery.dataUpdatedAt} />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
