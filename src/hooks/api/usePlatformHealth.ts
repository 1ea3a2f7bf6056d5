import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export function usePlatformOverview(): Query<Schemas['PlatformOverview']> {
  return useApiQuery('/operator/overview', {
    liveEvents: ['notification.created'],
    isPolled: true,
  });
}

export function useJobStatuses(): Query<Schemas['JobStatus'][]> {
  return useApiQuery('/operator/jobs', { isPolled: true });
}

export function usePlatformFailedDeliveries(): PagedQuery<Schemas['FailedDelivery']> {
  return useApiPages('/operator/failed-deliveries', { isPolled: true });
}

export function useRetryDelivery(): Mutation<string> {
  return useApiMutation(
    (api, notificationId) =>
      api.post('/operator/failed-deliveries/{notification_id}/retry', {
        path: { notification_id: notificationId },
      }),
    { successMessage: 'Queued to be sent again' },
  );
}
