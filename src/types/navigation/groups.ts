export type GroupsParams = {
  GroupDetail: { groupId: string };
  /** Edits the group `groupId`, or adds one below `parentId`. */
  GroupForm: { groupId?: string; parentId?: string } | undefined;
  CandidateList: { isUngrouped: boolean };
  CandidateDetail: { candidateId: string };
  AddCandidate: { groupId?: string } | undefined;
  EditCandidate: { candidateId: string };
  RosterImport: { groupId?: string } | undefined;
};
