import { AuditLogScreen } from '@/features/audit/screens/AuditLogScreen';
import { BrandingScreen } from '@/features/institution/screens/BrandingScreen';
import { InstitutionDetailsScreen } from '@/features/institution/screens/InstitutionDetailsScreen';
import { InstitutionSettingsScreen } from '@/features/institution/screens/InstitutionSettingsScreen';
import { InstitutionWizardScreen } from '@/features/institution/screens/InstitutionWizardScreen';
import { InviteStaffScreen } from '@/features/staff/screens/InviteStaffScreen';
import { StaffAccessScreen } from '@/features/staff/screens/StaffAccessScreen';
import { StaffMemberScreen } from '@/features/staff/screens/StaffMemberScreen';
import { StaffScreen } from '@/features/staff/screens/StaffScreen';

import { type FeatureRoutes, MEMBERS } from '../routeTypes';

export const institutionsRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'InstitutionWizard',
      component: InstitutionWizardScreen,
      audiences: [...MEMBERS, 'unaffiliated'],
    },
    {
      name: 'InstitutionSettings',
      component: InstitutionSettingsScreen,
      audiences: ['admin'],
      drawerItem: { label: 'Settings', icon: 'cog-outline', order: 60 },
    },
    {
      name: 'InstitutionDetails',
      component: InstitutionDetailsScreen,
      audiences: ['admin'],
      isModal: true,
    },
    { name: 'Branding', component: BrandingScreen, audiences: ['admin'], isModal: true },
    {
      name: 'Staff',
      component: StaffScreen,
      audiences: ['admin'],
      drawerItem: { label: 'Staff', icon: 'badge-account-outline', order: 50 },
    },
    { name: 'InviteStaff', component: InviteStaffScreen, audiences: ['admin'], isModal: true },
    { name: 'StaffMember', component: StaffMemberScreen, audiences: ['admin'] },
    { name: 'StaffAccess', component: StaffAccessScreen, audiences: ['admin'], isModal: true },
    {
      name: 'AuditLog',
      component: AuditLogScreen,
      audiences: ['admin'],
      drawerItem: { label: 'Audit log', icon: 'history', order: 70 },
    },
  ],
};
