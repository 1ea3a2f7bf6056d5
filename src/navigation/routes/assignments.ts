import { AddCandidatesScreen } from '@/features/assignments/screens/AddCandidatesScreen';
import { AssignmentBuilderScreen } from '@/features/assignments/screens/AssignmentBuilderScreen';
import { AssignmentDetailScreen } from '@/features/assignments/screens/AssignmentDetailScreen';
import { AssignmentDraftScreen } from '@/features/assignments/screens/AssignmentDraftScreen';
import { AssignmentPeopleScreen } from '@/features/assignments/screens/AssignmentPeopleScreen';
import { AssignmentsScreen } from '@/features/assignments/screens/AssignmentsScreen';
import { ClosingTimeScreen } from '@/features/assignments/screens/ClosingTimeScreen';
import { JoinAssignmentScreen } from '@/features/assignments/screens/JoinAssignmentScreen';
import { JoinCodeScreen } from '@/features/assignments/screens/JoinCodeScreen';
import { LiveProgressScreen } from '@/features/assignments/screens/LiveProgressScreen';
import { StaffHomeScreen } from '@/features/home/screens/StaffHomeScreen';

import { type FeatureRoutes, MANAGERS, SIGNED_IN } from '../routeTypes';

export const assignmentsRoutes: FeatureRoutes = {
  tabs: [{ name: 'Home', component: StaffHomeScreen, audiences: MANAGERS }],
  screens: [
    {
      name: 'Assignments',
      component: AssignmentsScreen,
      audiences: MANAGERS,
      drawerItem: { label: 'Assignments', icon: 'clipboard-list-outline', order: 30 },
    },
    {
      name: 'AssignmentBuilder',
      component: AssignmentBuilderScreen,
      audiences: MANAGERS,
      isModal: true,
    },
    {
      name: 'AssignmentDraft',
      component: AssignmentDraftScreen,
      audiences: ['admin'],
      isModal: true,
    },
    {
      name: 'AssignmentDetail',
      component: AssignmentDetailScreen,
      audiences: MANAGERS,
      linkPath: 'assignments/:assignmentId',
    },
    { name: 'AssignmentPeople', component: AssignmentPeopleScreen, audiences: MANAGERS },
    {
      name: 'AddAssignmentCandidates',
      component: AddCandidatesScreen,
      audiences: MANAGERS,
      isModal: true,
    },
    {
      name: 'AssignmentClosingTime',
      component: ClosingTimeScreen,
      audiences: MANAGERS,
      isModal: true,
    },
    { name: 'AssignmentJoinCode', component: JoinCodeScreen, audiences: MANAGERS },
    {
      name: 'LiveProgress',
      component: LiveProgressScreen,
      audiences: MANAGERS,
      linkPath: 'assignments/:assignmentId/progress',
    },
    {
      name: 'JoinAssignment',
      component: JoinAssignmentScreen,
      audiences: SIGNED_IN,
      linkPath: 'join/:joinCode',
    },
  ],
};
