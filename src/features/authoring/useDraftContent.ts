import { type OperatorAssessment, useSaveDraft } from '@/hooks/api/useOperatorAssessments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import type { Content } from './definitionEdits';

/** Saves a draft's scales and items, then closes the editor. */
export function useDraftContent(
  assessment: OperatorAssessment,
  hasUnsavedInput: boolean,
): { saveContent(content: Content): void; isSaving: boolean } {
  const saveDraft = useSaveDraft(assessment);
  const leaveScreen = useDiscardGuard(hasUnsavedInput);
  return {
    saveContent: content =>
      saveDraft.mutate(
        { ...assessment.definition, ...content },
        { onSuccess: () => leaveScreen() },
      ),
    isSaving: saveDraft.isPending,
  };
}
