export type CatalogParams = {
  AssessmentOverview: { assessmentId: string };
  /** Without `assessmentId`, creates a draft. */
  AssessmentEditor: { assessmentId?: string } | undefined;
  AssessmentPrices: { assessmentId: string };
  AssessmentPreview: { assessmentId: string; itemIndex: number };
  /** In both editors, the index after the last one adds a new entry. */
  ScaleEditor: { assessmentId: string; scaleIndex: number };
  ItemEditor: { assessmentId: string; itemIndex: number };
};
