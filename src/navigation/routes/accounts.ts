import { MfaVerifyScreen } from '@/features/auth/screens/MfaVerifyScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';

import { type FeatureRoutes, SIGNED_IN } from '../routeTypes';

export const accountsRoutes: FeatureRoutes = {
  tabs: [{ name: 'Profile', component: ProfileScreen, audiences: SIGNED_IN }],
  screens: [
    { name: 'SignIn', component: SignInScreen, audiences: ['signedOut'], isInitial: true },
    { name: 'MfaVerify', component: MfaVerifyScreen, audiences: ['signedOut'] },
  ],
};
