import type { FeatureRoutes } from '../routeTypes';

export const moneyRoutes: FeatureRoutes = {
  screens: [],
};
