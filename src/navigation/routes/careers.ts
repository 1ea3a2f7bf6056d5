import { CareerMatchesScreen } from '@/features/careers/screens/CareerMatchesScreen';
import { CareerScreen } from '@/features/careers/screens/CareerScreen';
import { SavedCareersScreen } from '@/features/careers/screens/SavedCareersScreen';
import { ActionPlanScreen } from '@/features/plans/screens/ActionPlanScreen';
import { PlanStepFormScreen } from '@/features/plans/screens/PlanStepFormScreen';

import { type FeatureRoutes, MEMBERS } from '../routeTypes';

const PLAN_ROLES = ['candidate', 'mentor'] as const;

export const careersRoutes: FeatureRoutes = {
  screens: [
    { name: 'CareerMatches', component: CareerMatchesScreen, audiences: MEMBERS },
    { name: 'Career', component: CareerScreen, audiences: MEMBERS },
    { name: 'SavedCareers', component: SavedCareersScreen, audiences: PLAN_ROLES },
    { name: 'ActionPlan', component: ActionPlanScreen, audiences: PLAN_ROLES, linkPath: 'plan' },
    { name: 'PlanStepForm', component: PlanStepFormScreen, audiences: PLAN_ROLES, isModal: true },
  ],
};
