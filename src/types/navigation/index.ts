import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AccountsParams } from './accounts';
import type { AssignmentsParams } from './assignments';
import type { CareersParams } from './careers';
import type { CatalogParams } from './catalog';
import type { GroupsParams } from './groups';
import type { InstitutionsParams } from './institutions';
import type { MentoringParams } from './mentoring';
import type { MoneyParams } from './money';
import type { NotificationsParams } from './notifications';
import type { OperatorParams } from './operator';
import type { PlayerParams } from './player';
import type { PrivacyParams } from './privacy';
import type { ReportsParams } from './reports';
import type { SupportParams } from './support';

export type TabName =
  | 'Home'
  | 'Assessments'
  | 'Institutions'
  | 'Catalog'
  | 'Groups'
  | 'Reports'
  | 'Results'
  | 'Finance'
  | 'Mentors'
  | 'Candidates'
  | 'Sessions'
  | 'Messages'
  | 'Tickets'
  | 'Profile';

export type TabParams = Record<TabName, undefined>;

export type DrawerParams = { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type StackParams = {
  Main: NavigatorScreenParams<DrawerParams> | undefined;
} & AccountsParams &
  AssignmentsParams &
  CareersParams &
  CatalogParams &
  GroupsParams &
  InstitutionsParams &
  MentoringParams &
  MoneyParams &
  NotificationsParams &
  OperatorParams &
  PlayerParams &
  PrivacyParams &
  ReportsParams &
  SupportParams;
