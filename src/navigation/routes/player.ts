import type { FeatureRoutes } from '../routeTypes';

export const playerRoutes: FeatureRoutes = {
  screens: [],
};
