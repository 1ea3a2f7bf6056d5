export type MentoringParams = {
  AssignMentor: { candidateIds: string[] };
};
