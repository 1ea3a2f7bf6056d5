import { type ReactElement, useState } from 'react';

import { GroupField } from '@/components/groups/GroupFields';
import { InvitationNotice } from '@/components/groups/InvitationNotice';
import { useAddCandidate } from '@/hooks/api/useCandidates';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';

import { ContactForm } from '../components/ContactForm';

export function AddCandidateScreen(): ReactElement {
  const [groupId, setGroupId] = useState(useRouteParams<'AddCandidate'>()?.groupId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const addCandidate = useAddCandidate();
  const isGroupMissing = useIdentity().role !== 'admin' && !groupId;

  return (
    <ContactForm
      title="Invite a candidate"
      submitLabel="Send invitation"
      defaultValues={{ fullName: '', email: '', phone: '' }}
      request={addCandidate}
      onSubmit={(contact, onSuccess) => {
        setIsSubmitted(true);
        if (!isGroupMissing) {
          addCandidate.mutate({ ...contact, groupId }, { onSuccess });
        }
      }}
    >
      <GroupField
        label="Group"
        value={groupId}
        error={isSubmitted && isGroupMissing ? 'Choose one of your groups' : undefined}
        onChange={setGroupId}
      />
      <InvitationNotice />
    </ContactForm>
  );
}
