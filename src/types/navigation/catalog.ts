export type CatalogParams = {
  AssessmentEditor: { assessmentId?: string } | undefined;
};
