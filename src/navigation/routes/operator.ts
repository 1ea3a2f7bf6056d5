import { AppointAdminScreen } from '@/features/operator/screens/AppointAdminScreen';
import { InstitutionQueueScreen } from '@/features/operator/screens/InstitutionQueueScreen';
import { InstitutionReviewScreen } from '@/features/operator/screens/InstitutionReviewScreen';
import { InstitutionsScreen } from '@/features/operator/screens/InstitutionsScreen';
import { JobsScreen } from '@/features/operator/screens/JobsScreen';
import { OperatorHomeScreen } from '@/features/operator/screens/OperatorHomeScreen';
import { SuspendInstitutionScreen } from '@/features/operator/screens/SuspendInstitutionScreen';
import { UndeliveredMailScreen } from '@/features/operator/screens/UndeliveredMailScreen';

import type { FeatureRoutes } from '../routeTypes';

const audiences = ['operator'] as const;

export const operatorRoutes: FeatureRoutes = {
  tabs: [
    { name: 'Home', component: OperatorHomeScreen, audiences },
    { name: 'Institutions', component: InstitutionsScreen, audiences },
  ],
  screens: [
    { name: 'InstitutionQueue', component: InstitutionQueueScreen, audiences },
    {
      name: 'InstitutionReview',
      component: InstitutionReviewScreen,
      audiences,
      linkPath: 'institution-reviews/:institutionId',
    },
    { name: 'SuspendInstitution', component: SuspendInstitutionScreen, audiences, isModal: true },
    { name: 'AppointAdmin', component: AppointAdminScreen, audiences, isModal: true },
    { name: 'UndeliveredMail', component: UndeliveredMailScreen, audiences },
    { name: 'Jobs', component: JobsScreen, audiences },
  ],
};
