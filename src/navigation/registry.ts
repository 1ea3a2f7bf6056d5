import type { Audience, FeatureRoutes } from './routeTypes';
import { accountsRoutes } from './routes/accounts';
import { assignmentsRoutes } from './routes/assignments';
import { careersRoutes } from './routes/careers';
import { catalogRoutes } from './routes/catalog';
import { groupsRoutes } from './routes/groups';
import { institutionsRoutes } from './routes/institutions';
import { mentoringRoutes } from './routes/mentoring';
import { moneyRoutes } from './routes/money';
import { notificationsRoutes } from './routes/notifications';
import { operatorRoutes } from './routes/operator';
import { playerRoutes } from './routes/player';
import { privacyRoutes } from './routes/privacy';
import { reportsRoutes } from './routes/reports';
import { supportRoutes } from './routes/support';

const FEATURE_ROUTES = [
  accountsRoutes,
  assignmentsRoutes,
  careersRoutes,
  catalogRoutes,
  groupsRoutes,
  institutionsRoutes,
  mentoringRoutes,
  moneyRoutes,
  notificationsRoutes,
  operatorRoutes,
  playerRoutes,
  privacyRoutes,
  reportsRoutes,
  supportRoutes,
];

/** A screen that is not returned here cannot be opened, by navigation or by a link. */
export function getRoutes(audience: Audience): Required<FeatureRoutes> {
  function isVisible(route: { audiences: readonly Audience[] }): boolean {
    return route.audiences.includes(audience);
  }
  return {
    screens: FEATURE_ROUTES.flatMap(routes => routes.screens).filter(isVisible),
    tabs: FEATURE_ROUTES.flatMap(routes => routes.tabs ?? []).filter(isVisible),
    backgroundTasks: FEATURE_ROUTES.flatMap(routes => routes.backgroundTasks ?? []).filter(
      isVisible,
    ),
  };
}
