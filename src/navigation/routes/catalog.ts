import type { FeatureRoutes } from '../routeTypes';

export const catalogRoutes: FeatureRoutes = {
  screens: [],
};
