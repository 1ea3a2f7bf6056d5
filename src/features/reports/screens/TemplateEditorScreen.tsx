import type { ReactElement } from 'react';

import { FormLoader } from '@/components/forms/FormLoader';
import { type ReportTemplate, useReportTemplates } from '@/hooks/api/useReportTemplates';
import { useRouteParams } from '@/hooks/useRouteParams';

import { TemplateForm } from '../templates/TemplateForm';

export function TemplateEditorScreen(): ReactElement {
  const templateId = useRouteParams<'TemplateEditor'>()?.templateId ?? null;

  // The standard template has a null ID, and a new template starts as a copy of it.
  function createDraft(templates: ReportTemplate[]): ReportTemplate | undefined {
    const template = templates.find(({ id }) => id === templateId);
    return template?.id === null ? { ...template, name: '', isDefault: false } : template;
  }

  return (
    <FormLoader title="Template" query={useReportTemplates()} createDraft={createDraft}>
      {template => <TemplateForm template={template} />}
    </FormLoader>
  );
}
