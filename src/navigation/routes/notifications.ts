import type { FeatureRoutes } from '../routeTypes';

export const notificationsRoutes: FeatureRoutes = {
  screens: [],
};
