export type CareersParams = {
  CareerMatches: { attemptId: string };
  /** Without `candidateId`, these show the signed-in candidate's own. */
  SavedCareers: { candidateId?: string } | undefined;
  ActionPlan: { candidateId?: string } | undefined;
};
