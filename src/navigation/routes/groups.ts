import type { FeatureRoutes } from '../routeTypes';

export const groupsRoutes: FeatureRoutes = {
  screens: [],
};
