export type MentoringParams = {
  MentorBooking: { mentorId: string; rescheduledSessionId?: string };
  MentorSession: { sessionId: string };
  MentorSessionList: { view?: 'requested' | 'confirmed' | 'overdue'; connectionId?: string };
  MentorSessionNote: { sessionId: string; action: 'decline' | 'complete' };
  MentorProfile: undefined;
  MentorAvailability: undefined;
  Mentee: { connectionId: string; candidateId: string };
  Conversation: { connectionId: string };
  ReportConversation: { connectionId: string };
  Mentoring: undefined;
  MentorLoad: { mentorId: string };
  AssignMentor: { candidateIds: string[] };
  ThreadReport: { reportId: string };
};
