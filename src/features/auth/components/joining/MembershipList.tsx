import { type ReactElement, type ReactNode, useState } from 'react';

import {
  Badge,
  BrandSurface,
  BrandThemeProvider,
  Button,
  ErrorBanner,
  ListRow,
  PagedList,
  ROLE_LABELS,
  Sheet,
} from '@/components';
import {
  type OwnMembership,
  useAcceptInvitation,
  useOwnMemberships,
  useSwitchMembership,
} from '@/hooks/api/useMemberships';
import { useIdentity } from '@/hooks/useSession';
import { radius } from '@/theme/tokens';

import { InstitutionLogo } from '../InstitutionLogo';
import { RoleNotice } from './RoleNotice';

interface MembershipListProps {
  header?: ReactNode;
  empty: ReactElement;
}

/** The user's memberships, to switch to, and their invitations, to accept. */
export function MembershipList({ header, empty }: MembershipListProps): ReactElement {
  const { membershipId: currentId } = useIdentity();
  const memberships = useOwnMemberships();
  const switchMembership = useSwitchMembership();
  const [invitation, setInvitation] = useState<OwnMembership | null>(null);

  function openMembership(membership: OwnMembership): void {
    if (membership.isInvitation) {
      setInvitation(membership);
    } else if (!switchMembership.isPending) {
      switchMembership.mutate({ membershipId: membership.id });
    }
  }

  function renderStatus({ id, isInvitation }: OwnMembership): ReactElement | undefined {
    if (switchMembership.isPending && switchMembership.variables.membershipId === id) {
      return <Badge label="Opening…" />;
    }
    if (id === currentId) {
      return <Badge label="Current" tone="success" />;
    }
    return isInvitation ? <Badge label="Invitation" tone="warning" /> : undefined;
  }

  return (
    <>
      <PagedList
        query={memberships}
        items={memberships.data}
        getKey={membership => membership.id}
        header={header}
        empty={empty}
        renderRow={membership => (
          <ListRow
            title={membership.institution.name}
            subtitle={ROLE_LABELS[membership.role]}
            leading={
              <BrandThemeProvider colors={membership.institution}>
                <BrandSurface style={{ borderRadius: radius.card, padding: 3 }}>
                  <InstitutionLogo branding={membership.institution} size={40} />
                </BrandSurface>
              </BrandThemeProvider>
            }
            trailing={renderStatus(membership)}
            onPress={membership.id === currentId ? undefined : () => openMembership(membership)}
          />
        )}
      />
      {invitation && (
        <InvitationSheet invitation={invitation} onClose={() => setInvitation(null)} />
      )}
    </>
  );
}

function InvitationSheet({
  invitation,
  onClose,
}: {
  invitation: OwnMembership;
  onClose(): void;
}): ReactElement {
  const acceptInvitation = useAcceptInvitation();
  return (
    <Sheet title={`Join ${invitation.institution.name}?`} onClose={onClose}>
      <RoleNotice role={invitation.role} institution={invitation.institution} />
      <ErrorBanner error={acceptInvitation.error} />
      <Button
        label="Accept invitation"
        isBusy={acceptInvitation.isPending}
        onPress={() => acceptInvitation.mutate(invitation.id, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
