export type PlayerParams = {
  AttemptIntro: { attemptId: string };
  LateSubmissions: { assignmentId?: string } | undefined;
};
