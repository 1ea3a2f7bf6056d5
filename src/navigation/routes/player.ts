import { AnswerSync } from '@/features/player/components/AnswerSync';
import { AssessmentsScreen } from '@/features/player/screens/AssessmentsScreen';
import { AttemptIntroScreen } from '@/features/player/screens/AttemptIntroScreen';
import { AttemptPlayerScreen } from '@/features/player/screens/AttemptPlayerScreen';
import { LateSubmissionsScreen } from '@/features/player/screens/LateSubmissionsScreen';

import { type FeatureRoutes, MANAGERS } from '../routeTypes';

export const playerRoutes: FeatureRoutes = {
  tabs: [{ name: 'Assessments', component: AssessmentsScreen, audiences: ['candidate'] }],
  screens: [
    {
      name: 'AttemptIntro',
      component: AttemptIntroScreen,
      audiences: ['candidate'],
      linkPath: 'attempts/:attemptId',
    },
    {
      name: 'AttemptPlayer',
      component: AttemptPlayerScreen,
      audiences: ['candidate'],
      isModal: true,
    },
    {
      name: 'LateSubmissions',
      component: LateSubmissionsScreen,
      audiences: MANAGERS,
      linkPath: 'late-submissions',
      drawerItem: { label: 'Late submissions', icon: 'clock-alert-outline', order: 36 },
    },
  ],
  backgroundTasks: [{ component: AnswerSync, audiences: ['candidate'] }],
};
