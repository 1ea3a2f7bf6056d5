import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, useApiPages } from './useApiQuery';

export type ReportTemplate = Schemas['ReportTemplateDetail'];

export function useReportTemplates(isEnabled = true): PagedQuery<ReportTemplate> {
  return useApiPages('/report-templates', { isEnabled });
}

/** Creates a template when `templateId` is null. */
export function useSaveReportTemplate(
  templateId: string | null,
): Mutation<Schemas['ReportTemplateInput'], ReportTemplate> {
  return useApiMutation(
    (api, body) =>
      templateId
        ? api.put('/report-templates/{template_id}', { path: { template_id: templateId }, body })
        : api.post('/report-templates', { body }),
    { successMessage: 'Template saved', hasInlineError: true },
  );
}

export function useDeleteReportTemplate(): Mutation<string> {
  return useApiMutation(
    (api, templateId) =>
      api.delete('/report-templates/{template_id}', { path: { template_id: templateId } }),
    { successMessage: 'Template deleted' },
  );
}
