import type { ReactElement } from 'react';

import { Avatar, Banner, EmptyState, ListRow, PagedList, Screen, ScreenHeader } from '@/components';
import { useUnreachableMembers } from '@/hooks/api/useNotifications';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDay } from '@/utils/dates';

export function FailedDeliveriesScreen(): ReactElement {
  const navigation = useStackNavigation();
  const members = useUnreachableMembers();
  return (
    <Screen header={<ScreenHeader title="Mail not delivered" />}>
      <PagedList
        query={members}
        items={members.data}
        getKey={member => `${member.membershipId} ${member.title}`}
        header={
          !!members.data?.length && (
            <Banner
              tone="warning"
              message="The last mail to these people did not arrive. Open an invited person to check the address. Those who have joined still see everything in the app."
            />
          )
        }
        renderRow={member => (
          <ListRow
            title={member.fullName}
            subtitle={`${member.email}\n${member.title ?? 'A personal mail'} · ${formatDay(member.createdAt)}`}
            leading={<Avatar name={member.fullName} />}
            onPress={() =>
              member.role === 'candidate'
                ? navigation.navigate('CandidateDetail', { candidateId: member.membershipId })
                : navigation.navigate('StaffMember', { membershipId: member.membershipId })
            }
          />
        )}
        empty={
          <EmptyState
            icon="email-check-outline"
            tone="success"
            title="No failed mail"
            message="Anyone whose mail cannot be delivered will be listed here."
          />
        }
      />
    </Screen>
  );
}
