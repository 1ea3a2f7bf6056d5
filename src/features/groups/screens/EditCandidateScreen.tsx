import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { FormLoader } from '@/components/forms/FormLoader';
import { useCandidate, useCorrectContact } from '@/hooks/api/useCandidates';
import { useRouteParams } from '@/hooks/useRouteParams';

import { ContactForm } from '../components/ContactForm';

const TITLE = 'Correct details';

export function EditCandidateScreen(): ReactElement {
  const { candidateId } = useRouteParams<'EditCandidate'>();
  const query = useCandidate(candidateId);
  const correctContact = useCorrectContact(candidateId);
  return (
    <FormLoader
      title={TITLE}
      query={query}
      createDraft={({ fullName, email, phone }) => ({ fullName, email, phone: phone ?? '' })}
    >
      {defaultValues => (
        <ContactForm
          title={TITLE}
          submitLabel="Save"
          defaultValues={defaultValues}
          request={correctContact}
          onSubmit={(contact, onSuccess) => correctContact.mutate(contact, { onSuccess })}
        >
          <Banner message="If you change the email, the old invite code stops working and a new one goes to the new address." />
        </ContactForm>
      )}
    </FormLoader>
  );
}
