import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import {
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { useInstitutionReview, useSuspendInstitution } from '@/hooks/api/useOperatorInstitutions';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { createTextSchema } from '@/utils/validation';

import { InstitutionHero } from '../components/InstitutionHero';

const MAX_REASON_LENGTH = 500;

const suspensionSchema = object({ reason: createTextSchema('Enter a reason', MAX_REASON_LENGTH) });

export function SuspendInstitutionScreen(): ReactElement {
  const { institutionId } = useRouteParams<'SuspendInstitution'>();
  const institution = useInstitutionReview(institutionId).data;
  const suspendInstitution = useSuspendInstitution(institutionId);
  const form = useForm({ resolver: yupResolver(suspensionSchema), defaultValues: { reason: '' } });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(values =>
    suspendInstitution.mutate(values, { onSuccess: () => leaveScreen() }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Suspend" backKind="close" />}
      footer={
        <>
          <ErrorBanner error={suspendInstitution.error} />
          <Button
            label="Suspend institution"
            variant="danger"
            isBusy={suspendInstitution.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollBody>
        {institution && <InstitutionHero institution={institution} />}
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint="Its administrators get this by email."
          multiline
        />
        <Banner
          tone="warning"
          message="Assigning, paying and withdrawing stop at once. People can still read, contact support and finish a started test."
        />
      </ScrollBody>
    </Screen>
  );
}
