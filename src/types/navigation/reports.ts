export type ReportsParams = {
  IndividualReport: { attemptId: string };
  GroupReport: { groupId: string; assessmentId?: string };
};
