import type { Role } from '@/api/types';

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Administrator',
  group_manager: 'Group manager',
  mentor: 'Mentor',
  candidate: 'Candidate',
  operator: 'Operator',
};
