import type { ReactElement } from 'react';

import {
  type BadgeProps,
  Card,
  Divider,
  IconCircle,
  ListCard,
  ListRow,
  QueryBody,
  ROLE_LABELS,
  Screen,
  ScreenHeader,
  Section,
} from '@/components';
import { ContactRows } from '@/components/people/ContactRows';
import { MemberHeading } from '@/components/people/MemberHeading';
import { type StaffMember, useStaffMember } from '@/hooks/api/useStaff';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { StaffActions } from '../components/StaffActions';
import { describeManagedGroups, STAFF_ROLES } from '../staffRoles';

const STATUS_BADGES: Record<StaffMember['status'], BadgeProps> = {
  invited: { label: 'Invited', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  deactivated: { label: 'Deactivated' },
  anonymized: { label: 'Deleted' },
};

export function StaffMemberScreen(): ReactElement {
  const { membershipId } = useRouteParams<'StaffMember'>();
  const navigation = useStackNavigation();
  const query = useStaffMember(membershipId);

  function editAccess(): void {
    navigation.navigate('StaffAccess', { membershipId });
  }

  return (
    <Screen
      header={<ScreenHeader title="Staff member" />}
      footer={query.data && <StaffActions member={query.data} />}
    >
      <QueryBody query={query}>
        {member => (
          <>
            <Card>
              <MemberHeading
                fullName={member.fullName}
                createdAt={member.createdAt}
                badge={STATUS_BADGES[member.status]}
              />
              <Divider />
              <ContactRows email={member.email} />
            </Card>
            <Section title="Access">
              <ListCard>
                <ListRow
                  title={ROLE_LABELS[member.role]}
                  subtitle={STAFF_ROLES[member.role].description}
                  leading={<IconCircle icon={STAFF_ROLES[member.role].icon} />}
                  onPress={editAccess}
                />
                {member.role === 'group_manager' && (
                  <ListRow
                    title="Their groups"
                    subtitle={describeManagedGroups(member)}
                    leading={<IconCircle icon="sitemap-outline" tone="accent" />}
                    onPress={editAccess}
                  />
                )}
              </ListCard>
            </Section>
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
