import { type ReactElement, useState } from 'react';

import type { SheetAction } from '@/components';
import { GroupSheet } from '@/components/groups/GroupSheet';
import { useMoveCandidates, useRemoveCandidates } from '@/hooks/api/useCandidates';
import { useSendReminders } from '@/hooks/api/useReminders';
import { useConfirm } from '@/hooks/useConfirm';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatCount } from '@/utils/text';

import { ActionBar } from './ActionBar';

interface SelectionBarProps {
  candidateIds: string[];
  /** The group that Move and Remove take the candidates out of. */
  groupId: string | undefined;
  areDeactivated: boolean;
  onDone(): void;
}

export function SelectionBar({
  candidateIds,
  groupId,
  areDeactivated,
  onDone,
}: SelectionBarProps): ReactElement {
  const navigation = useStackNavigation();
  const isAdmin = useIdentity().role === 'admin';
  const confirm = useConfirm();
  const sendReminders = useSendReminders();
  const moveCandidates = useMoveCandidates();
  const removeCandidates = useRemoveCandidates();
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);
  const countText = formatCount(candidateIds.length, 'candidate');
  const isBusy = sendReminders.isPending || moveCandidates.isPending || removeCandidates.isPending;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${countText}?`,
      message:
        'They leave this group and its sub-groups. They keep their account, assessments and results.',
      confirmLabel: 'Remove from group',
      isDestructive: true,
    });
    if (isConfirmed && groupId) {
      removeCandidates.mutate({ groupId, candidateIds }, { onSuccess: onDone });
    }
  }

  const actions: (SheetAction & { isHidden?: boolean })[] = [
    {
      label: 'Assign',
      icon: 'clipboard-plus-outline',
      isHidden: areDeactivated,
      onPress: () => navigation.navigate('AssignmentBuilder', { candidateIds }),
    },
    {
      label: 'Remind',
      icon: 'bell-ring-outline',
      isHidden: areDeactivated,
      onPress: () => sendReminders.mutate({ candidateIds }, { onSuccess: onDone }),
    },
    {
      label: 'Mentor',
      icon: 'account-heart-outline',
      isHidden: areDeactivated || !isAdmin,
      onPress: () => navigation.navigate('AssignMentor', { candidateIds }),
    },
    {
      label: groupId ? 'Move' : 'Group',
      icon: 'folder-move-outline',
      onPress: () => setIsChoosingGroup(true),
    },
    {
      label: 'Remove',
      icon: 'account-remove-outline',
      isHidden: !groupId,
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ];

  return (
    <>
      <ActionBar
        actions={actions.filter(action => !action.isHidden)}
        isDisabled={isBusy || candidateIds.length === 0}
      />
      {isChoosingGroup && (
        <GroupSheet
          title={`${groupId ? 'Move' : 'Add'} ${countText} to`}
          onSelect={target =>
            moveCandidates.mutate(
              { candidateIds, sourceGroupId: groupId, targetGroupId: target.id },
              { onSuccess: onDone },
            )
          }
          onClose={() => setIsChoosingGroup(false)}
        />
      )}
    </>
  );
}
