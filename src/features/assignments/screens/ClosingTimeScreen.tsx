import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  Banner,
  Button,
  ErrorBanner,
  FormSkeleton,
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { useAssignment, useChangeClosingTime } from '@/hooks/api/useAssignments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useServices } from '@/hooks/useRuntime';
import { useInstitution } from '@/hooks/useSession';
import { formatCount } from '@/utils/text';

import { suggestClosingTime } from '../assignmentForm';
import { DateTimeFields } from '../components/DateTimeFields';
import { describeTimeZone } from '../labels';

const header = <ScreenHeader title="Closing date" backKind="close" />;

export function ClosingTimeScreen(): ReactElement {
  const { assignmentId } = useRouteParams<'AssignmentClosingTime'>();
  const assignmentQuery = useAssignment(assignmentId);
  return assignmentQuery.data ? (
    <ClosingTimeForm assignment={assignmentQuery.data} />
  ) : (
    <Screen header={header}>
      <ScrollBody>
        <QueryFallback query={assignmentQuery} skeleton={<FormSkeleton fieldCount={1} />} />
      </ScrollBody>
    </Screen>
  );
}

function ClosingTimeForm({
  assignment,
}: {
  assignment: Schemas['AssignmentDetail'];
}): ReactElement {
  const { clock } = useServices();
  const { timeZone } = useInstitution();
  const changeClosingTime = useChangeClosingTime(assignment.id);
  const [initialTime] = useState(() =>
    assignment.status === 'closed'
      ? suggestClosingTime(clock.getCurrentTime(), timeZone)
      : new Date(assignment.closesAt),
  );
  const [closesAt, setClosesAt] = useState(initialTime);
  const leaveScreen = useDiscardGuard(closesAt !== initialTime);
  const expiredCount = assignment.counts.expired;

  function saveClosingTime(): void {
    changeClosingTime.mutate(
      { closesAt: closesAt.toISOString() },
      { onSuccess: () => leaveScreen() },
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button label="Save" isBusy={changeClosingTime.isPending} onPress={saveClosingTime} />
      }
    >
      <ScrollBody>
        <DateTimeFields
          label="Closes"
          hint={describeTimeZone(timeZone)}
          value={closesAt}
          onChange={setClosesAt}
        />
        <ErrorBanner error={changeClosingTime.error} />
        <Banner message="Everyone who has not finished is told the new date." />
        {expiredCount > 0 && (
          <Banner
            tone="success"
            icon="restore"
            message={`${formatCount(expiredCount, 'candidate')} who ran out of time can continue where they stopped.`}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
