import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, ScreenHeader, Text } from '@/components';
import { useSwitchMembership } from '@/hooks/api/useMemberships';
import { useRuntime } from '@/hooks/useRuntime';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { MembershipList } from '../components/joining/MembershipList';

export function MembershipsScreen(): ReactElement {
  const { user, role } = useIdentity();
  const navigation = useStackNavigation();
  const switchMembership = useSwitchMembership();
  const canFound = useRuntime().config.institutionCode === null && role !== 'operator';

  return (
    <Screen
      header={<ScreenHeader title="Switch institution" />}
      footer={
        <>
          {user.isOperator && role !== 'operator' && (
            <Button
              label="Open the operator console"
              isBusy={switchMembership.isPending}
              onPress={() => switchMembership.mutate({ membershipId: null })}
            />
          )}
          <Button
            label="Join with a code"
            icon="ticket-confirmation-outline"
            variant="secondary"
            onPress={() => navigation.navigate('EnterCode')}
          />
          {canFound && (
            <Button
              label="Set up a career center"
              icon="office-building-outline"
              variant="secondary"
              onPress={() => navigation.navigate('InstitutionWizard')}
            />
          )}
        </>
      }
    >
      <MembershipList
        header={
          <Text color="muted">
            {`The roles and invitations of ${user.email}. An institution sees only what you do there.`}
          </Text>
        }
        empty={
          <EmptyState
            icon="office-building-outline"
            title="No institutions"
            message="When one invites you, it appears here."
          />
        }
      />
    </Screen>
  );
}
