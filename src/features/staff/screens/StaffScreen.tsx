import { type ReactElement, useState } from 'react';

import {
  Avatar,
  Badge,
  EmptyState,
  FloatingButton,
  ListRow,
  PagedList,
  ROLE_LABELS,
  Screen,
  ScreenHeader,
  SearchField,
} from '@/components';
import { type StaffMember, useStaff } from '@/hooks/api/useStaff';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { describeManagedGroups } from '../staffRoles';

export function StaffScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [search, setSearch] = useState('');
  const query = useStaff(useDebouncedValue(search));
  const inviteAction = { label: 'Invite staff', onPress: () => navigation.navigate('InviteStaff') };

  return (
    <Screen header={<ScreenHeader title="Staff" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={member => member.id}
        getSectionTitle={({ status, role }) =>
          status === 'deactivated' ? 'Deactivated' : `${ROLE_LABELS[role]}s`
        }
        renderRow={member => <StaffRow member={member} />}
        header={<SearchField label="Search staff" value={search} onChange={setSearch} />}
        empty={
          <EmptyState
            icon="account-search-outline"
            title="Nobody found"
            message="Check the spelling, or invite this person."
            action={inviteAction}
          />
        }
        hasFloatingButton
      />
      <FloatingButton {...inviteAction} />
    </Screen>
  );
}

function StaffRow({ member }: { member: StaffMember }): ReactElement {
  const navigation = useStackNavigation();
  const isCurrentUser = useIdentity().membershipId === member.id;
  return (
    <ListRow
      title={isCurrentUser ? `${member.fullName} (you)` : member.fullName}
      subtitle={member.role === 'group_manager' ? describeManagedGroups(member) : member.email}
      leading={<Avatar name={member.fullName} />}
      trailing={member.status === 'invited' ? <Badge label="Invited" tone="warning" /> : undefined}
      onPress={() => navigation.navigate('StaffMember', { membershipId: member.id })}
    />
  );
}
