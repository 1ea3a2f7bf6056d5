import type { ReactElement } from 'react';

import { catalogMessages } from '@/api/errorMessages/catalog';
import { Button, EqualRow } from '@/components';
import { type OperatorAssessment, useAssessmentCommand } from '@/hooks/api/useOperatorAssessments';
import { useConfirm } from '@/hooks/useConfirm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToast } from '@/hooks/useToast';
import { formatMoney } from '@/utils/money';

interface AssessmentFooterProps {
  assessment: OperatorAssessment;
  onPublishRefused(): void;
}

export function AssessmentFooter({
  assessment,
  onPublishRefused,
}: AssessmentFooterProps): ReactElement {
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const publishAssessment = useAssessmentCommand(assessment.id, 'publish');
  const { title, items, wholesaleCost } = assessment.definition;

  async function confirmPublishing(): Promise<void> {
    if (assessment.publishProblems.length > 0) {
      toast.showError(catalogMessages.assessment_incomplete);
      onPublishRefused();
      return;
    }
    const isConfirmed = await confirm({
      title: `Publish ${title}?`,
      message: `Every institution can subscribe, at ${formatMoney(wholesaleCost, assessment.currency)} for each candidate. Its questions, scales and scores can no longer be changed.`,
      confirmLabel: 'Publish now',
    });
    if (isConfirmed) {
      publishAssessment.mutate(undefined, { onError: onPublishRefused });
    }
  }

  return (
    <EqualRow>
      <Button
        label="Preview"
        icon="eye-outline"
        variant="secondary"
        isDisabled={items.length === 0}
        onPress={() =>
          navigation.navigate('AssessmentPreview', { assessmentId: assessment.id, itemIndex: 0 })
        }
      />
      {assessment.status !== 'active' && (
        <Button label="Publish" isBusy={publishAssessment.isPending} onPress={confirmPublishing} />
      )}
    </EqualRow>
  );
}
