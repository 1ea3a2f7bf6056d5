import type { FeatureRoutes } from '../routeTypes';

export const assignmentsRoutes: FeatureRoutes = {
  screens: [],
};
