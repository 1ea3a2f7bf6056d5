/** What the step form starts from. */
export type PlanStepSource =
  | { kind: 'blank' }
  | { kind: 'step'; stepId: string }
  | { kind: 'career'; occupationId: string }
  | { kind: 'recommendation'; attemptId: string; scaleKey: string };

export type CareersParams = {
  CareerMatches: { candidateId: string; attemptId: string };
  /** Without `attemptId`, compares with the candidate's latest interest result. */
  Career: { candidateId: string; occupationId: string; attemptId?: string };
  /** Without `candidateId`, these show the signed-in candidate's own. */
  SavedCareers: { candidateId?: string } | undefined;
  ActionPlan: { candidateId?: string } | undefined;
  PlanStepForm: { candidateId: string; source: PlanStepSource };
};
