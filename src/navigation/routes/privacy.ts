import type { FeatureRoutes } from '../routeTypes';

export const privacyRoutes: FeatureRoutes = {
  screens: [],
};
