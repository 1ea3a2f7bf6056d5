import { MenteeScreen } from '@/features/mentees/screens/MenteeScreen';
import { MenteesScreen } from '@/features/mentees/screens/MenteesScreen';
import { AssignMentorScreen } from '@/features/mentorAdmin/screens/AssignMentorScreen';
import { MentorLoadScreen } from '@/features/mentorAdmin/screens/MentorLoadScreen';
import { MentoringScreen } from '@/features/mentorAdmin/screens/MentoringScreen';
import { MentorAvailabilityScreen } from '@/features/mentorProfile/screens/MentorAvailabilityScreen';
import { MentorProfileScreen } from '@/features/mentorProfile/screens/MentorProfileScreen';
import { MentorHomeScreen } from '@/features/mentorSessions/screens/MentorHomeScreen';
import { MentorSessionListScreen } from '@/features/mentorSessions/screens/MentorSessionListScreen';
import { MentorSessionNoteScreen } from '@/features/mentorSessions/screens/MentorSessionNoteScreen';
import { MentorSessionScreen } from '@/features/mentorSessions/screens/MentorSessionScreen';
import { MentorSessionsScreen } from '@/features/mentorSessions/screens/MentorSessionsScreen';
import { MentorBookingScreen } from '@/features/mentors/screens/MentorBookingScreen';
import { MentorsScreen } from '@/features/mentors/screens/MentorsScreen';
import { UnreadMessageBadge } from '@/features/messages/components/UnreadMessageBadge';
import { ConversationScreen } from '@/features/messages/screens/ConversationScreen';
import { MessagesScreen } from '@/features/messages/screens/MessagesScreen';
import { ReportConversationScreen } from '@/features/messages/screens/ReportConversationScreen';
import { ThreadReportScreen } from '@/features/messages/screens/ThreadReportScreen';
import { MessageOutboxTask } from '@/features/messages/tasks/MessageOutboxTask';

import type { FeatureRoutes } from '../routeTypes';

const PARTICIPANTS = ['mentor', 'candidate'] as const;

export const mentoringRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Mentors',
      component: MentorsScreen,
      audiences: ['candidate'],
      badge: UnreadMessageBadge,
    },
    { name: 'Home', component: MentorHomeScreen, audiences: ['mentor'] },
    { name: 'Candidates', component: MenteesScreen, audiences: ['mentor'] },
    { name: 'Sessions', component: MentorSessionsScreen, audiences: ['mentor'] },
    {
      name: 'Messages',
      component: MessagesScreen,
      audiences: ['mentor'],
      badge: UnreadMessageBadge,
    },
  ],
  screens: [
    { name: 'MentorBooking', component: MentorBookingScreen, audiences: ['candidate'] },
    {
      name: 'MentorSession',
      component: MentorSessionScreen,
      audiences: PARTICIPANTS,
      linkPath: 'mentor-sessions/:sessionId',
    },
    { name: 'MentorSessionList', component: MentorSessionListScreen, audiences: PARTICIPANTS },
    {
      name: 'MentorSessionNote',
      component: MentorSessionNoteScreen,
      audiences: ['mentor'],
      isModal: true,
    },
    {
      name: 'MentorProfile',
      component: MentorProfileScreen,
      audiences: ['mentor'],
      isModal: true,
      drawerItem: { label: 'Mentor profile', icon: 'card-account-details-outline', order: 30 },
    },
    {
      name: 'MentorAvailability',
      component: MentorAvailabilityScreen,
      audiences: ['mentor'],
      isModal: true,
      drawerItem: { label: 'Availability', icon: 'calendar-clock-outline', order: 31 },
    },
    { name: 'Mentee', component: MenteeScreen, audiences: ['mentor'] },
    {
      name: 'Conversation',
      component: ConversationScreen,
      audiences: PARTICIPANTS,
      linkPath: 'conversations/:connectionId',
    },
    {
      name: 'ReportConversation',
      component: ReportConversationScreen,
      audiences: PARTICIPANTS,
      isModal: true,
    },
    {
      name: 'Mentoring',
      component: MentoringScreen,
      audiences: ['admin'],
      drawerItem: { label: 'Mentoring', icon: 'account-heart-outline', order: 40 },
    },
    { name: 'MentorLoad', component: MentorLoadScreen, audiences: ['admin'] },
    { name: 'AssignMentor', component: AssignMentorScreen, audiences: ['admin'], isModal: true },
    {
      name: 'ThreadReport',
      component: ThreadReportScreen,
      audiences: ['admin'],
      linkPath: 'thread-reports/:reportId',
    },
  ],
  backgroundTasks: [{ component: MessageOutboxTask, audiences: PARTICIPANTS }],
};
