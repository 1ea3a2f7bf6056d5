export type PlayerParams = {
  AttemptIntro: { attemptId: string };
  /** Starts the attempt. Open AttemptIntro first, unless it is already started. */
  AttemptPlayer: { attemptId: string };
  LateSubmissions: { assignmentId?: string } | undefined;
};
