import type { FeatureRoutes } from '../routeTypes';

export const institutionsRoutes: FeatureRoutes = {
  screens: [],
};
