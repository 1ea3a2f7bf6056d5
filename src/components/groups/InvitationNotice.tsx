import type { ReactElement } from 'react';

import { useInstitution } from '@/hooks/useSession';

import { Banner } from '../common/Banner';

/** Tells staff when the candidates that they add will hear about it. */
export function InvitationNotice(): ReactElement {
  const isPending = useInstitution().status === 'pending';
  return (
    <Banner
      icon="email-fast-outline"
      message={
        isPending
          ? 'Invitations are sent once your institution is approved.'
          : 'Each new candidate gets an email with an invite code.'
      }
    />
  );
}
