import type { FeatureRoutes } from '../routeTypes';

export const operatorRoutes: FeatureRoutes = {
  screens: [],
};
