import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  AssessmentIcon,
  Badge,
  Banner,
  Card,
  DetailRow,
  QueryBody,
  Screen,
  ScreenHeader,
} from '@/components';
import { describeAudience } from '@/components/assignments/assignmentText';
import { useAssignment } from '@/hooks/api/useAssignments';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatCount, formatList } from '@/utils/text';

import { AssessmentHeading } from '../components/AssessmentHeading';
import { ScheduleRows } from '../components/ScheduleRows';
import { AssignmentLinks } from '../components/detail/AssignmentLinks';
import { CancelUnusedButton } from '../components/detail/CancelUnusedButton';
import { ProgressCard } from '../components/progress/ProgressCard';
import { MODE_LABELS, PAYER_LABELS, STATUS_BADGES } from '../labels';

export function AssignmentDetailScreen(): ReactElement {
  const { assignmentId } = useRouteParams<'AssignmentDetail'>();
  const assignmentQuery = useAssignment(assignmentId);
  return (
    <Screen header={<ScreenHeader title="Assignment" />}>
      <QueryBody query={assignmentQuery}>
        {assignment => <AssignmentOverview assignment={assignment} />}
      </QueryBody>
    </Screen>
  );
}

function AssignmentOverview({
  assignment,
}: {
  assignment: Schemas['AssignmentDetail'];
}): ReactElement {
  const { navigate } = useStackNavigation();
  const { assessment, groupNames, lateSubmissionCount } = assignment;
  return (
    <>
      <AssessmentHeading
        title={assessment.title}
        subtitle={describeAudience(assignment)}
        leading={<AssessmentIcon category={assessment.category} size={52} />}
        trailing={<Badge {...STATUS_BADGES[assignment.status]} />}
      />
      {lateSubmissionCount > 0 && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          message={`${formatCount(lateSubmissionCount, 'submission')} arrived after closing.`}
          action={{
            label: 'Review',
            onPress: () => navigate('LateSubmissions', { assignmentId: assignment.id }),
          }}
        />
      )}
      <ProgressCard assignment={assignment} />
      <AssignmentLinks assignment={assignment} />
      <Card>
        {groupNames.length > 0 && <DetailRow label="Groups" value={formatList(groupNames)} />}
        <DetailRow label="Enrollment" value={MODE_LABELS[assignment.mode]} />
        <DetailRow label="Who pays" value={PAYER_LABELS[assignment.payer]} />
        <ScheduleRows opensAt={assignment.opensAt} closesAt={assignment.closesAt} />
      </Card>
      {assignment.cancellableCount > 0 && <CancelUnusedButton assignment={assignment} />}
    </>
  );
}
