import { BrandingRefresh } from '@/features/auth/components/BrandingRefresh';
import { ChooseInstitutionScreen } from '@/features/auth/screens/ChooseInstitutionScreen';
import { EnterCodeScreen } from '@/features/auth/screens/EnterCodeScreen';
import { ForgotPasswordScreen } from '@/features/auth/screens/ForgotPasswordScreen';
import { MembershipsScreen } from '@/features/auth/screens/MembershipsScreen';
import { MfaRecoveryScreen } from '@/features/auth/screens/MfaRecoveryScreen';
import { MfaResetScreen } from '@/features/auth/screens/MfaResetScreen';
import { MfaSetupScreen } from '@/features/auth/screens/MfaSetupScreen';
import { MfaVerifyScreen } from '@/features/auth/screens/MfaVerifyScreen';
import { RegisterScreen } from '@/features/auth/screens/RegisterScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import { ChangePasswordScreen } from '@/features/profile/screens/ChangePasswordScreen';
import { DevicesScreen } from '@/features/profile/screens/DevicesScreen';
import { EditProfileScreen } from '@/features/profile/screens/EditProfileScreen';
import { AccountScreen, ProfileScreen } from '@/features/profile/screens/ProfileScreen';

import { PendingLinkOpener } from '../PendingLinkOpener';
import { type FeatureRoutes, MANAGERS, MEMBERS, SIGNED_IN } from '../routeTypes';

const SIGNED_OUT = ['signedOut'] as const;
const EVERYONE = [...SIGNED_IN, ...SIGNED_OUT] as const;

export const accountsRoutes: FeatureRoutes = {
  tabs: [{ name: 'Profile', component: ProfileScreen, audiences: ['candidate'] }],
  screens: [
    { name: 'SignIn', component: SignInScreen, audiences: SIGNED_OUT, isInitial: true },
    { name: 'Register', component: RegisterScreen, audiences: SIGNED_OUT },
    { name: 'ForgotPassword', component: ForgotPasswordScreen, audiences: SIGNED_OUT },
    { name: 'ChooseInstitution', component: ChooseInstitutionScreen, audiences: SIGNED_OUT },
    { name: 'MfaSetup', component: MfaSetupScreen, audiences: EVERYONE },
    { name: 'MfaVerify', component: MfaVerifyScreen, audiences: EVERYONE },
    { name: 'MfaRecovery', component: MfaRecoveryScreen, audiences: EVERYONE },
    {
      name: 'EnterCode',
      component: EnterCodeScreen,
      audiences: EVERYONE,
      linkPath: 'invite/:code',
    },
    {
      name: 'InstitutionLink',
      component: EnterCodeScreen,
      audiences: EVERYONE,
      linkPath: 'institution/:code',
    },
    {
      name: 'AssignmentLink',
      component: EnterCodeScreen,
      audiences: SIGNED_OUT,
      linkPath: 'join/:code',
    },
    { name: 'Welcome', component: WelcomeScreen, audiences: ['unaffiliated'], isInitial: true },
    {
      name: 'Account',
      component: AccountScreen,
      audiences: [...MANAGERS, 'mentor', 'operator', 'unaffiliated'],
      drawerItem: { label: 'Profile', icon: 'account-outline', order: 10 },
    },
    {
      name: 'Memberships',
      component: MembershipsScreen,
      audiences: [...MEMBERS, 'operator'],
      drawerItem: { label: 'Switch institution', icon: 'swap-horizontal', order: 20 },
    },
    {
      name: 'MfaReset',
      component: MfaResetScreen,
      audiences: ['operator'],
      drawerItem: { label: 'Reset two-step', icon: 'lock-reset', order: 45 },
    },
    { name: 'EditProfile', component: EditProfileScreen, audiences: SIGNED_IN, isModal: true },
    {
      name: 'ChangePassword',
      component: ChangePasswordScreen,
      audiences: SIGNED_IN,
      isModal: true,
    },
    { name: 'Devices', component: DevicesScreen, audiences: SIGNED_IN },
  ],
  backgroundTasks: [
    { component: PendingLinkOpener, audiences: EVERYONE },
    { component: BrandingRefresh, audiences: SIGNED_OUT },
  ],
};
