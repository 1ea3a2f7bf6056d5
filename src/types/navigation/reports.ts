export type ReportsParams = {
  IndividualReport: { attemptId: string };
  /** Without `assessmentId`, shows the assessment with the most results. */
  GroupReport: { groupId: string; assessmentId?: string };
  GroupResults: { groupId: string; assessmentId: string };
  /** Without `templateId`, creates a template. */
  TemplateEditor: { templateId?: string } | undefined;
};
