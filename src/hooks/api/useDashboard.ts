import type { Schemas } from '@/api/types';

import { type Query, useApiQuery } from './useApiQuery';

export function useDashboard(): Query<Schemas['Dashboard']> {
  return useApiQuery('/dashboard', { liveEvents: ['attempt.state'] });
}

export function useCachedDashboard(): Schemas['Dashboard'] | undefined {
  return useApiQuery('/dashboard', { isEnabled: false }).data;
}
