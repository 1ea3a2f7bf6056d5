import type { ReactElement, ReactNode } from 'react';

import { Button, IconButton, Screen, ScreenHeader, ScrollBody } from '@/components';
import { useConfirm } from '@/hooks/useConfirm';

interface Deletion {
  label: string;
  message: string;
  onConfirm(): void;
}

interface EditorScreenProps {
  title: string;
  isSaving: boolean;
  onSave(): void;
  deletion?: Deletion;
  children: ReactNode;
}

export function EditorScreen({
  title,
  isSaving,
  onSave,
  deletion,
  children,
}: EditorScreenProps): ReactElement {
  const confirm = useConfirm();

  async function confirmDeletion({ label, message, onConfirm }: Deletion): Promise<void> {
    if (
      await confirm({ title: `${label}?`, message, confirmLabel: 'Delete', isDestructive: true })
    ) {
      onConfirm();
    }
  }

  const deleteButton = deletion && (
    <IconButton
      icon="trash-can-outline"
      label={deletion.label}
      color="danger"
      isDisabled={isSaving}
      onPress={() => confirmDeletion(deletion)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={title} backKind="close" actions={deleteButton} />}
      footer={<Button label="Save" isBusy={isSaving} onPress={onSave} />}
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
