import type { FeatureRoutes } from '../routeTypes';

export const reportsRoutes: FeatureRoutes = {
  screens: [],
};
