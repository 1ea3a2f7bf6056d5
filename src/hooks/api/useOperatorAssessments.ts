import { useQueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { UploadFile } from '@/types/files';

import { type Mutation, useApiMutation } from './useApiMutation';
import {
  createQueryKey,
  type PagedQuery,
  type Query,
  useApiPages,
  useApiQuery,
} from './useApiQuery';

export type OperatorAssessment = Schemas['OperatorAssessment'];
export type AssessmentDefinition = OperatorAssessment['definition'];
export type ScaleDefinition = AssessmentDefinition['scales'][number];
export type ItemDefinition = AssessmentDefinition['items'][number];
export type AssessmentMutation<Variables = void> = Mutation<Variables, OperatorAssessment>;

const ROUTE = '/operator/assessments/{assessment_id}';

export function useOperatorAssessments(
  status: Schemas['AssessmentStatus'] | undefined,
): PagedQuery<Schemas['OperatorAssessmentSummary']> {
  return useApiPages('/operator/assessments', { query: { status } });
}

export function useOperatorAssessment(assessmentId: string): Query<OperatorAssessment> {
  return useApiQuery(ROUTE, { path: { assessment_id: assessmentId } });
}

export function useCreateDraft(): AssessmentMutation<AssessmentDefinition> {
  return useAssessmentMutation((api, body) => api.post('/operator/assessments', { body }), {
    successMessage: 'Draft created',
  });
}

export function useImportAssessment(): AssessmentMutation<UploadFile> {
  return useAssessmentMutation(
    (api, file) => api.post('/operator/assessments/imports', { form: { file } }),
    { successMessage: 'Imported as a draft', hasInlineError: true },
  );
}

/** The server refuses the save if the draft has changed since `revision`. */
export function useSaveDraft({
  id,
  revision,
}: OperatorAssessment): AssessmentMutation<AssessmentDefinition> {
  return useAssessmentMutation(
    (api, definition) =>
      api.put(ROUTE, { path: { assessment_id: id }, body: { revision, definition } }),
    { successMessage: 'Draft saved' },
  );
}

export function useImportItems(assessmentId: string): AssessmentMutation<UploadFile> {
  return useAssessmentMutation(
    (api, file) =>
      api.post(`${ROUTE}/item-imports`, { path: { assessment_id: assessmentId }, form: { file } }),
    { successMessage: 'Questions imported', hasInlineError: true },
  );
}

export function useSaveAssessmentPrices(
  assessmentId: string,
): AssessmentMutation<Schemas['AssessmentPrices']> {
  return useAssessmentMutation(
    (api, body) => api.put(`${ROUTE}/prices`, { path: { assessment_id: assessmentId }, body }),
    { successMessage: 'Prices saved' },
  );
}

const COMMAND_MESSAGES = {
  publish: 'Published to the catalog',
  deactivate: 'Assessment deactivated',
  duplicate: 'Copy created as a draft',
};

export function useAssessmentCommand(
  assessmentId: string,
  command: keyof typeof COMMAND_MESSAGES,
): AssessmentMutation {
  return useAssessmentMutation(
    api => api.post(`${ROUTE}/${command}`, { path: { assessment_id: assessmentId } }),
    { successMessage: COMMAND_MESSAGES[command] },
  );
}

export function useDeleteDraft(assessmentId: string): Mutation {
  return useApiMutation(api => api.delete(ROUTE, { path: { assessment_id: assessmentId } }), {
    successMessage: 'Draft deleted',
  });
}

/** Caches the response at once, so that the next editor opens on the new revision. */
function useAssessmentMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<OperatorAssessment>,
  options: { successMessage: string; hasInlineError?: boolean },
): AssessmentMutation<Variables> {
  const queryClient = useQueryClient();
  return useApiMutation(async (api, variables) => {
    const assessment = await sendRequest(api, variables);
    queryClient.setQueryData(
      createQueryKey(ROUTE, { path: { assessment_id: assessment.id } }),
      assessment,
    );
    return assessment;
  }, options);
}
