import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { Button, FormSkeleton, QueryBody, Screen, ScreenHeader } from '@/components';
import { InstitutionStatusBanner } from '@/components/institution/InstitutionStatusBanner';
import { useDeleteAssignmentDraft, useSaveAssignmentDraft } from '@/hooks/api/useAssignmentDrafts';
import { useAssignableSubscriptions } from '@/hooks/api/useAssignments';
import { useGroups } from '@/hooks/api/useGroups';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { AssignmentFields } from './AssignmentFields';
import { DeleteDraftButton } from '../DeleteDraftButton';
import { NoSubscriptions } from './NoSubscriptions';
import { ReviewStep } from './ReviewStep';
import { assignmentSchema, type AssignmentValues, buildCreation } from '../../assignmentForm';
import type { PurchaseParams } from '../../usePurchasePrompt';

interface AssignmentBuilderProps {
  idempotencyKey: string;
  defaultValues: AssignmentValues;
  /** Set when `defaultValues` come from a draft on the server. */
  isRestored?: boolean;
}

export function AssignmentBuilder({
  idempotencyKey,
  defaultValues,
  isRestored,
}: AssignmentBuilderProps): ReactElement {
  const navigation = useStackNavigation();
  const subscriptionsQuery = useAssignableSubscriptions();
  // Prefetches for the group fields, in parallel with the subscriptions.
  useGroups();
  const saveDraft = useSaveAssignmentDraft();
  const deleteDraft = useDeleteAssignmentDraft(idempotencyKey);
  const [creation, setCreation] = useState<Schemas['AssignmentCreation'] | null>(null);
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    resolver: yupResolver(assignmentSchema),
    defaultValues,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const reviewForm = handleSubmit(values => setCreation(buildCreation(values, idempotencyKey)));
  const subscription = subscriptionsQuery.data?.find(({ id }) => id === creation?.subscriptionId);

  function openPurchase(params: PurchaseParams): void {
    // The draft is saved, so closing the builder no longer discards anything.
    reset(getValues());
    navigation.navigate('InstitutionPurchase', params);
  }

  if (creation && subscription) {
    return (
      <ReviewStep
        creation={creation}
        assessment={subscription.assessment}
        onBack={() => setCreation(null)}
        onPurchase={params => saveDraft.mutate(creation, { onSuccess: () => openPurchase(params) })}
        onCreated={({ id }) =>
          leaveScreen(() => navigation.replace('AssignmentDetail', { assignmentId: id }))
        }
      />
    );
  }
  const deleteButton = (isRestored || saveDraft.isSuccess) && (
    <DeleteDraftButton deleteDraft={deleteDraft} onDeleted={() => leaveScreen()} />
  );
  return (
    <Screen
      header={<ScreenHeader title="New assignment" backKind="close" actions={deleteButton} />}
      footer={
        subscriptionsQuery.data?.length ? <Button label="Review" onPress={reviewForm} /> : null
      }
    >
      <QueryBody query={subscriptionsQuery} skeleton={<FormSkeleton />} empty={<NoSubscriptions />}>
        {subscriptions => (
          <>
            <InstitutionStatusBanner />
            <AssignmentFields control={control} subscriptions={subscriptions} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
