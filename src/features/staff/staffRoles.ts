import { type IconName, ROLE_LABELS } from '@/components';
import type { StaffMember } from '@/hooks/api/useStaff';
import { formatList } from '@/utils/text';

interface StaffRoleOption {
  value: StaffMember['role'];
  label: string;
  icon: IconName;
  description: string;
}

export const STAFF_ROLES: Record<StaffMember['role'], StaffRoleOption> = {
  admin: {
    value: 'admin',
    label: 'Admin',
    icon: 'shield-account-outline',
    description: 'Manages everything, including prices, money and staff.',
  },
  group_manager: {
    value: 'group_manager',
    label: ROLE_LABELS.group_manager,
    icon: 'account-group-outline',
    description:
      'Works with the candidates and reports of their own groups. Sees no prices or finance.',
  },
  mentor: {
    value: 'mentor',
    label: ROLE_LABELS.mentor,
    icon: 'account-heart-outline',
    description: 'Holds sessions, and sees the results of their own candidates only.',
  },
};

export function describeManagedGroups({ groups }: StaffMember): string {
  return formatList(groups.map(group => group.name)) || 'No groups yet';
}
