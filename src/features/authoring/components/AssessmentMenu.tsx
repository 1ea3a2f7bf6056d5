import { type ReactElement, useState } from 'react';

import { ActionSheet, IconButton, type SheetAction } from '@/components';
import {
  type OperatorAssessment,
  useAssessmentCommand,
  useDeleteDraft,
} from '@/hooks/api/useOperatorAssessments';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useRuntime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToast } from '@/hooks/useToast';

export function AssessmentMenu({ assessment }: { assessment: OperatorAssessment }): ReactElement {
  const { id, status, definition } = assessment;
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { sharing } = useServices();
  const duplicateAssessment = useAssessmentCommand(id, 'duplicate');
  const deactivateAssessment = useAssessmentCommand(id, 'deactivate');
  const deleteDraft = useDeleteDraft(id);
  const [isOpen, setIsOpen] = useState(false);

  function exportDefinition(): Promise<void> {
    const content = JSON.stringify(definition, null, 2);
    return sharing
      .shareTextFile({ baseName: definition.title, format: 'json', content })
      .catch(() => toast.showError('The file could not be shared. Try again.'));
  }

  async function confirmDeactivation(): Promise<void> {
    const message =
      'Nobody can subscribe or buy more. What institutions have paid for stays usable, and you can publish it again.';
    if (
      await confirm({
        title: `Deactivate ${definition.title}?`,
        message,
        confirmLabel: 'Deactivate',
        isDestructive: true,
      })
    ) {
      deactivateAssessment.mutate();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const message = 'Its scales and questions are deleted too. This cannot be undone.';
    if (
      await confirm({
        title: `Delete ${definition.title}?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      deleteDraft.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  const actions: SheetAction[] = [
    {
      label: 'Duplicate',
      description: 'Makes a draft that you can edit',
      icon: 'content-copy',
      onPress: () =>
        duplicateAssessment.mutate(undefined, {
          onSuccess: copy => navigation.replace('AssessmentOverview', { assessmentId: copy.id }),
        }),
    },
    {
      label: 'Export as JSON',
      description: 'Includes the answer keys',
      icon: 'export-variant',
      onPress: exportDefinition,
    },
  ];
  if (status === 'active') {
    actions.push({
      label: 'Deactivate',
      icon: 'eye-off-outline',
      isDestructive: true,
      onPress: confirmDeactivation,
    });
  } else if (status === 'draft') {
    actions.push({
      label: 'Delete draft',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    });
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="More actions"
        isDisabled={duplicateAssessment.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={definition.title} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
