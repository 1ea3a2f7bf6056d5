export type OperatorParams = {
  InstitutionQueue: { filter: 'pending' | 'without_admin' };
  InstitutionReview: { institutionId: string };
  SuspendInstitution: { institutionId: string };
  AppointAdmin: { institutionId: string };
  UndeliveredMail: undefined;
  Jobs: undefined;
};
