import type { ReactElement } from 'react';

import { FormLoader } from '@/components/forms/FormLoader';
import { useAdditionDraft } from '@/hooks/api/useAssignmentDrafts';
import { useGroups } from '@/hooks/api/useGroups';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';

import { ADD_CANDIDATES_TITLE, AddCandidatesForm } from '../components/AddCandidatesForm';

/** Only an admin can buy seats, so only an admin can have a draft. */
export function AddCandidatesScreen(): ReactElement {
  const { assignmentId } = useRouteParams<'AddAssignmentCandidates'>();
  return useIdentity().role === 'admin' ? (
    <DraftLoader assignmentId={assignmentId} />
  ) : (
    <AddCandidatesForm
      assignmentId={assignmentId}
      initialTargets={{ groupIds: [], candidateIds: [] }}
    />
  );
}

function DraftLoader({ assignmentId }: { assignmentId: string }): ReactElement {
  // Prefetches for the form, in parallel with the draft.
  useGroups();
  return (
    <FormLoader
      title={ADD_CANDIDATES_TITLE}
      query={useAdditionDraft(assignmentId)}
      createDraft={targets => targets}
    >
      {targets => <AddCandidatesForm assignmentId={assignmentId} initialTargets={targets} />}
    </FormLoader>
  );
}
