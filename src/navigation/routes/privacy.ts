import { PrivacyScreen } from '@/features/privacy/screens/PrivacyScreen';

import { type FeatureRoutes, SIGNED_IN } from '../routeTypes';

export const privacyRoutes: FeatureRoutes = {
  screens: [
    { name: 'Privacy', component: PrivacyScreen, audiences: SIGNED_IN, linkPath: 'privacy' },
  ],
};
