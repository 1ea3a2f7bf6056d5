import type { ReactElement } from 'react';

import { FormLoader } from '@/components/forms/FormLoader';
import { useAssignmentDraft } from '@/hooks/api/useAssignmentDrafts';
import { useAssignableSubscriptions } from '@/hooks/api/useAssignments';
import { useGroups } from '@/hooks/api/useGroups';
import { useRouteParams } from '@/hooks/useRouteParams';

import { restoreValues } from '../assignmentForm';
import { AssignmentBuilder } from '../components/builder/AssignmentBuilder';

export function AssignmentDraftScreen(): ReactElement {
  const { idempotencyKey } = useRouteParams<'AssignmentDraft'>();
  // Prefetches for the builder, in parallel with the draft.
  useAssignableSubscriptions();
  useGroups();
  return (
    <FormLoader
      title="New assignment"
      query={useAssignmentDraft(idempotencyKey)}
      createDraft={restoreValues}
    >
      {values => (
        <AssignmentBuilder idempotencyKey={idempotencyKey} defaultValues={values} isRestored />
      )}
    </FormLoader>
  );
}
