import type { ReactElement } from 'react';

import { Banner, QueryBody, Screen, ScreenHeader } from '@/components';
import { useCandidate, useCorrectContact } from '@/hooks/api/useCandidates';
import { useRouteParams } from '@/hooks/useRouteParams';

import { ContactForm } from '../components/ContactForm';

const TITLE = 'Correct details';

export function EditCandidateScreen(): ReactElement {
  const { candidateId } = useRouteParams<'EditCandidate'>();
  const query = useCandidate(candidateId);
  const correctContact = useCorrectContact(candidateId);

  if (!query.data) {
    return (
      <Screen header={<ScreenHeader title={TITLE} backKind="close" />}>
        <QueryBody query={query}>{() => null}</QueryBody>
      </Screen>
    );
  }
  const { fullName, email, phone } = query.data;
  return (
    <ContactForm
      title={TITLE}
      submitLabel="Save"
      defaultValues={{ fullName, email, phone: phone ?? '' }}
      request={correctContact}
      onSubmit={(contact, onSuccess) => correctContact.mutate(contact, { onSuccess })}
    >
      <Banner message="If you change the email, the old invite code stops working and a new one goes to the new address." />
    </ContactForm>
  );
}
