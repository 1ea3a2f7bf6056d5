export type AssignmentsParams = {
  Assignments: undefined;
  AssignmentBuilder:
    { subscriptionId?: string; groupIds?: string[]; candidateIds?: string[] } | undefined;
  AssignmentDetail: { assignmentId: string };
  LiveProgress: { assignmentId?: string } | undefined;
  JoinAssignment: { joinCode?: string } | undefined;
};
