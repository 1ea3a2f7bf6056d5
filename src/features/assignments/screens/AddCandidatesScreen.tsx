import { type ReactElement, useState } from 'react';

import { Banner, Button, ErrorBanner, Screen, ScreenHeader, ScrollBody } from '@/components';
import { CandidatesField } from '@/components/groups/CandidatesField';
import { GroupsField } from '@/components/groups/GroupFields';
import { useAddAssignmentCandidates } from '@/hooks/api/useAssignments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { usePurchasePrompt } from '../usePurchasePrompt';

export function AddCandidatesScreen(): ReactElement {
  const { assignmentId } = useRouteParams<'AddAssignmentCandidates'>();
  const addCandidates = useAddAssignmentCandidates(assignmentId);
  const navigation = useStackNavigation();
  const promptPurchase = usePurchasePrompt(params =>
    navigation.navigate('InstitutionPurchase', params),
  );
  const [groupIds, setGroupIds] = useState<string[]>([]);
  const [candidateIds, setCandidateIds] = useState<string[]>([]);
  const hasSelection = groupIds.length + candidateIds.length > 0;
  const leaveScreen = useDiscardGuard(hasSelection);

  function sendInvitations(): void {
    addCandidates.mutate(
      { groupIds, candidateIds },
      { onSuccess: () => leaveScreen(), onError: promptPurchase },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Add candidates" backKind="close" />}
      footer={
        <Button
          label="Send invitations"
          isDisabled={!hasSelection}
          isBusy={addCandidates.isPending}
          onPress={sendInvitations}
        />
      }
    >
      <ScrollBody>
        <GroupsField
          label="Groups"
          hint="Subgroups are included."
          value={groupIds}
          onChange={setGroupIds}
        />
        <CandidatesField
          label="Individual candidates"
          placeholder="Add by name"
          value={candidateIds}
          onChange={setCandidateIds}
        />
        <Banner message="Anyone who is already in this assignment is skipped, and uses no second seat." />
        <ErrorBanner error={addCandidates.error} />
      </ScrollBody>
    </Screen>
  );
}
