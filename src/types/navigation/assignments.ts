export type AssignmentsParams = {
  Assignments: undefined;
  AssignmentBuilder:
    { subscriptionId?: string; groupIds?: string[]; candidateIds?: string[] } | undefined;
  AssignmentDraft: { idempotencyKey: string };
  AssignmentDetail: { assignmentId: string };
  AssignmentPeople: {
    assignmentId: string;
    stage?: 'invited' | 'started' | 'completed' | 'expired' | 'cancelled';
    groupId?: string;
  };
  AddAssignmentCandidates: { assignmentId: string };
  AssignmentClosingTime: { assignmentId: string };
  AssignmentJoinCode: { assignmentId: string };
  LiveProgress: { assignmentId?: string } | undefined;
  JoinAssignment: { joinCode: string };
};
