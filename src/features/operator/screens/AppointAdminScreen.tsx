import type { ReactElement } from 'react';

import { Banner, Button, ErrorBanner, Screen, ScreenHeader, ScrollBody } from '@/components';
import {
  StaffContactFields,
  useStaffContactForm,
} from '@/components/institution/StaffContactFields';
import { useAppointAdmin, useInstitutionReview } from '@/hooks/api/useOperatorInstitutions';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';

import { InstitutionHero } from '../components/InstitutionHero';

export function AppointAdminScreen(): ReactElement {
  const { institutionId } = useRouteParams<'AppointAdmin'>();
  const institution = useInstitutionReview(institutionId).data;
  const appointAdmin = useAppointAdmin(institutionId);
  const form = useStaffContactForm();
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(contact =>
    appointAdmin.mutate(contact, { onSuccess: () => leaveScreen() }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Appoint an admin" backKind="close" />}
      footer={
        <>
          <ErrorBanner error={appointAdmin.error} />
          <Button label="Send invitation" isBusy={appointAdmin.isPending} onPress={submitForm} />
        </>
      }
    >
      <ScrollBody>
        {institution && <InstitutionHero institution={institution} />}
        <StaffContactFields form={form} />
        <Banner
          tone="warning"
          message="They will see every result and can withdraw the balance. Check who they are first."
        />
        {institution && institution.status !== 'active' && (
          <Banner message="The invitation goes out once this institution is active." />
        )}
      </ScrollBody>
    </Screen>
  );
}
