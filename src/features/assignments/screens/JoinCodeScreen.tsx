import type { ReactElement } from 'react';

import { Button, EmptyState, QueryBody, Screen, ScreenHeader } from '@/components';
import { useAssignment } from '@/hooks/api/useAssignments';
import { useIssueJoinCode } from '@/hooks/api/useSelfRegistration';
import { useRouteParams } from '@/hooks/useRouteParams';

import { JoinCodePanel } from '../components/detail/JoinCodePanel';

export function JoinCodeScreen(): ReactElement {
  const { assignmentId } = useRouteParams<'AssignmentJoinCode'>();
  const assignmentQuery = useAssignment(assignmentId);
  const issueJoinCode = useIssueJoinCode(assignmentId);
  const settings = assignmentQuery.data?.selfRegistration;
  return (
    <Screen header={<ScreenHeader title="Join code" />}>
      <QueryBody query={assignmentQuery}>
        {assignment =>
          settings?.joinCode ? (
            <JoinCodePanel {...settings} assignment={assignment} joinCode={settings.joinCode} />
          ) : (
            <EmptyState
              icon="qrcode-remove"
              tone="muted"
              title="The code is turned off"
              message="Only candidates in the chosen groups can join now."
            >
              <Button
                label="Create a new code"
                isBusy={issueJoinCode.isPending}
                onPress={issueJoinCode.mutate}
              />
            </EmptyState>
          )
        }
      </QueryBody>
    </Screen>
  );
}
