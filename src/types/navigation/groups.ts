export type GroupsParams = {
  GroupDetail: { groupId: string };
  CandidateDetail: { candidateId: string };
  AddCandidate: { groupId?: string } | undefined;
  RosterImport: { groupId?: string } | undefined;
};
