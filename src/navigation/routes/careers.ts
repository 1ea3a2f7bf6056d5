import type { FeatureRoutes } from '../routeTypes';

export const careersRoutes: FeatureRoutes = {
  screens: [],
};
