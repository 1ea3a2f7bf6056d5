import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { Button, QueryBody, Screen, ScreenHeader } from '@/components';
import { InstitutionStatusBanner } from '@/components/institution/InstitutionStatusBanner';
import { useAssignableSubscriptions } from '@/hooks/api/useAssignments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useServices } from '@/hooks/useRuntime';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { createIdempotencyKey } from '@/utils/identifiers';

import { assignmentSchema, buildCreation, createDefaultValues } from '../assignmentForm';
import { AssignmentFields } from '../components/builder/AssignmentFields';
import { NoSubscriptions } from '../components/builder/NoSubscriptions';
import { ReviewStep } from '../components/builder/ReviewStep';

export function AssignmentBuilderScreen(): ReactElement {
  const params = useRouteParams<'AssignmentBuilder'>();
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const { timeZone } = useInstitution();
  const subscriptionsQuery = useAssignableSubscriptions();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const [creation, setCreation] = useState<Schemas['AssignmentCreation'] | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(assignmentSchema),
    defaultValues: createDefaultValues(params, clock.getCurrentTime(), timeZone),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const reviewForm = handleSubmit(values => setCreation(buildCreation(values, idempotencyKey)));
  const subscription = subscriptionsQuery.data?.find(({ id }) => id === creation?.subscriptionId);

  if (creation && subscription) {
    return (
      <ReviewStep
        creation={creation}
        assessment={subscription.assessment}
        onBack={() => setCreation(null)}
        onCreated={({ id }) =>
          leaveScreen(() => navigation.replace('AssignmentDetail', { assignmentId: id }))
        }
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="New assignment" backKind="close" />}
      footer={
        subscriptionsQuery.data?.length ? <Button label="Review" onPress={reviewForm} /> : null
      }
    >
      <QueryBody query={subscriptionsQuery} empty={<NoSubscriptions />}>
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
