import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Banner, Button, ErrorBanner, Screen, ScreenHeader, ScrollBody } from '@/components';
import { CandidatesField } from '@/components/groups/CandidatesField';
import { GroupsField } from '@/components/groups/GroupFields';
import { useDeleteAdditionDraft, useSaveAdditionDraft } from '@/hooks/api/useAssignmentDrafts';
import { useAddAssignmentCandidates } from '@/hooks/api/useAssignments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { DeleteDraftButton } from './DeleteDraftButton';
import { type PurchaseParams, usePurchasePrompt } from '../usePurchasePrompt';

type Targets = Schemas['DraftTargets'];

export const ADD_CANDIDATES_TITLE = 'Add candidates';

interface AddCandidatesFormProps {
  assignmentId: string;
  initialTargets: Targets;
}

export function AddCandidatesForm({
  assignmentId,
  initialTargets,
}: AddCandidatesFormProps): ReactElement {
  const navigation = useStackNavigation();
  const addCandidates = useAddAssignmentCandidates(assignmentId);
  const saveDraft = useSaveAdditionDraft(assignmentId);
  const deleteDraft = useDeleteAdditionDraft(assignmentId);
  const [targets, setTargets] = useState(initialTargets);
  const [savedTargets, setSavedTargets] = useState(initialTargets);
  const leaveScreen = useDiscardGuard(hasTargets(targets) && targets !== savedTargets);
  const promptPurchase = usePurchasePrompt(params =>
    saveDraft.mutate(targets, { onSuccess: () => openPurchase(params) }),
  );

  function openPurchase(params: PurchaseParams): void {
    setSavedTargets(targets);
    addCandidates.reset();
    navigation.navigate('InstitutionPurchase', params);
  }

  function sendInvitations(): void {
    addCandidates.mutate(targets, { onSuccess: () => leaveScreen(), onError: promptPurchase });
  }

  const deleteButton = hasTargets(savedTargets) && (
    <DeleteDraftButton deleteDraft={deleteDraft} onDeleted={() => leaveScreen()} />
  );
  return (
    <Screen
      header={<ScreenHeader title={ADD_CANDIDATES_TITLE} backKind="close" actions={deleteButton} />}
      footer={
        <Button
          label="Send invitations"
          isDisabled={!hasTargets(targets)}
          isBusy={addCandidates.isPending}
          onPress={sendInvitations}
        />
      }
    >
      <ScrollBody>
        <GroupsField
          label="Groups"
          hint="Subgroups are included."
          value={targets.groupIds}
          onChange={groupIds => setTargets({ ...targets, groupIds })}
        />
        <CandidatesField
          label="Individual candidates"
          placeholder="Add by name"
          value={targets.candidateIds}
          onChange={candidateIds => setTargets({ ...targets, candidateIds })}
        />
        <Banner message="Anyone who is already in this assignment is skipped, and uses no second seat." />
        <ErrorBanner error={addCandidates.error} />
      </ScrollBody>
    </Screen>
  );
}

function hasTargets({ groupIds, candidateIds }: Targets): boolean {
  return groupIds.length + candidateIds.length > 0;
}
