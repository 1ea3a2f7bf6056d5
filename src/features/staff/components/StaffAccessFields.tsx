import type { ReactElement } from 'react';

import { ChoiceTiles } from '@/components';
import { GroupsField } from '@/components/groups/GroupFields';
import type { StaffAccess } from '@/hooks/api/useStaff';

import { STAFF_ROLES } from '../staffRoles';

interface StaffAccessFieldsProps {
  value: StaffAccess;
  onChange(access: StaffAccess): void;
}

export function StaffAccessFields({ value, onChange }: StaffAccessFieldsProps): ReactElement {
  return (
    <>
      <ChoiceTiles
        label="Role"
        hint={STAFF_ROLES[value.role].description}
        options={Object.values(STAFF_ROLES)}
        value={value.role}
        onChange={role => onChange({ role, groupIds: role === value.role ? value.groupIds : [] })}
      />
      {value.role === 'group_manager' && (
        <GroupsField
          label="Groups"
          hint={
            value.groupIds.length > 0
              ? 'Every group inside these is included.'
              : 'Without a group they see no candidates.'
          }
          value={value.groupIds}
          onChange={groupIds => onChange({ ...value, groupIds })}
        />
      )}
    </>
  );
}
