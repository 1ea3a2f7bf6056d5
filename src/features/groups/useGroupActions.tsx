import { type ReactElement, useState } from 'react';

import { ActionSheet, IconButton, type SheetAction } from '@/components';
import { type Group, useDeleteGroup, useMoveGroup } from '@/hooks/api/useGroups';
import { useConfirm } from '@/hooks/useConfirm';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { ParentSheet } from './components/ParentSheet';

interface GroupActions {
  /** Rename, move and delete. Empty for a group manager. */
  editActions: SheetAction[];
  /** The menu button, with the sheets that the actions open. */
  menu: ReactElement;
}

export function useGroupActions(group: Group, onDeleted?: () => void): GroupActions {
  const navigation = useStackNavigation();
  const isAdmin = useIdentity().role === 'admin';
  const confirm = useConfirm();
  const moveGroup = useMoveGroup();
  const deleteGroup = useDeleteGroup();
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);
  const groupId = group.id;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${group.name}?`,
      message: 'A group can be deleted once it has no candidates and no sub-groups.',
      confirmLabel: 'Delete group',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteGroup.mutate(groupId, { onSuccess: onDeleted });
    }
  }

  const candidateActions: SheetAction[] = [
    {
      label: 'Invite a candidate',
      icon: 'account-plus-outline',
      onPress: () => navigation.navigate('AddCandidate', { groupId }),
    },
    {
      label: 'Import a list',
      icon: 'file-upload-outline',
      onPress: () => navigation.navigate('RosterImport', { groupId }),
    },
    {
      label: 'Assign an assessment',
      icon: 'clipboard-plus-outline',
      onPress: () => navigation.navigate('AssignmentBuilder', { groupIds: [groupId] }),
    },
    {
      label: 'Open the group report',
      icon: 'chart-box-outline',
      onPress: () => navigation.navigate('GroupReport', { groupId }),
    },
  ];
  const addAction: SheetAction = {
    label: 'Add a sub-group',
    icon: 'folder-plus-outline',
    onPress: () => navigation.navigate('GroupForm', { parentId: groupId }),
  };
  const editActions: SheetAction[] = [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('GroupForm', { groupId }),
    },
    { label: 'Move', icon: 'folder-move-outline', onPress: () => setOpenSheet('move') },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  const menu = (
    <>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${group.name}`}
        color="muted"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={group.name}
          actions={isAdmin ? [...candidateActions, addAction, ...editActions] : candidateActions}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'move' && (
        <ParentSheet
          title={`Move ${group.name} into`}
          parentId={group.parentId}
          onSelect={parentId => moveGroup.mutate({ groupId, parentId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
  return { editActions: isAdmin ? editActions : [], menu };
}
