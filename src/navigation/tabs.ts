import type { IconName } from '@/components/common/Icon';
import type { TabName } from '@/types/navigation';

interface Tab {
  name: TabName;
  icon: IconName;
  activeIcon: IconName;
}

/** Every tab in display order. A role sees those that a feature registers for it. */
export const TABS: Tab[] = [
  { name: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'Assessments', icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
  { name: 'Institutions', icon: 'office-building-outline', activeIcon: 'office-building' },
  { name: 'Catalog', icon: 'view-grid-outline', activeIcon: 'view-grid' },
  { name: 'Groups', icon: 'account-group-outline', activeIcon: 'account-group' },
  { name: 'Reports', icon: 'chart-box-outline', activeIcon: 'chart-box' },
  { name: 'Results', icon: 'chart-box-outline', activeIcon: 'chart-box' },
  { name: 'Finance', icon: 'wallet-outline', activeIcon: 'wallet' },
  { name: 'Mentors', icon: 'account-heart-outline', activeIcon: 'account-heart' },
  { name: 'Candidates', icon: 'account-group-outline', activeIcon: 'account-group' },
  { name: 'Sessions', icon: 'calendar-month-outline', activeIcon: 'calendar-month' },
  { name: 'Messages', icon: 'message-text-outline', activeIcon: 'message-text' },
  { name: 'Tickets', icon: 'help-circle-outline', activeIcon: 'help-circle' },
  { name: 'Profile', icon: 'account-outline', activeIcon: 'account' },
];
