import type { ReactElement } from 'react';

import { IconButton } from '@/components';
import { useDeleteAssignmentDraft } from '@/hooks/api/useAssignmentDrafts';
import { useConfirm } from '@/hooks/useConfirm';

interface DeleteDraftButtonProps {
  idempotencyKey: string;
  onDeleted(): void;
}

export function DeleteDraftButton({
  idempotencyKey,
  onDeleted,
}: DeleteDraftButtonProps): ReactElement {
  const confirm = useConfirm();
  const deleteDraft = useDeleteAssignmentDraft(idempotencyKey);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'Nobody has been invited. Anything you bought or ordered for it stays.',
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
