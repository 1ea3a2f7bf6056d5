import type { FeatureRoutes } from '../routeTypes';

export const mentoringRoutes: FeatureRoutes = {
  screens: [],
};
