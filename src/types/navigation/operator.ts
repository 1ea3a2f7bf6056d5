export type OperatorParams = {
  InstitutionReview: { institutionId: string };
};
