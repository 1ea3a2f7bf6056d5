import type { ReactElement } from 'react';

import { IconButton } from '@/components';
import type { Mutation } from '@/hooks/api/useApiMutation';
import { useConfirm } from '@/hooks/useConfirm';

interface DeleteDraftButtonProps {
  deleteDraft: Mutation;
  onDeleted(): void;
}

export function DeleteDraftButton({
  deleteDraft,
  onDeleted,
}: DeleteDraftButtonProps): ReactElement {
  const confirm = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'Nobody in it has been invited. Anything you bought or ordered for it stays.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDraft.mutate(undefined, { onSuccess: onDeleted });
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label="Delete draft"
      isDisabled={deleteDraft.isPending}
      onPress={confirmDeletion}
    />
  );
}
