import type { FeatureRoutes } from '../routeTypes';

export const supportRoutes: FeatureRoutes = {
  screens: [],
};
