import type { Schemas } from '@/api/types';

import { useServices } from '../useRuntime';
import { type Mutation, useApiMutation } from './useApiMutation';
import { type Query, useApiQuery } from './useApiQuery';

export function useDeletionStatus(): Query<Schemas['DeletionStatus']> {
  return useApiQuery('/me/deletion');
}

export function useRequestDeletion(): Mutation<Schemas['DeletionRequest']> {
  return useApiMutation((api, body) => api.put('/me/deletion', { body }), {
    successMessage: 'Deletion requested',
    hasInlineError: true,
  });
}

export function useCancelDeletion(): Mutation {
  return useApiMutation(api => api.delete('/me/deletion'), {
    successMessage: 'Your account will be kept',
  });
}

export function useDownloadPersonalData(): Mutation {
  const { sharing } = useServices();
  return useApiMutation(
    async api => {
      const content = JSON.stringify(await api.get('/me/data'), null, 2);
      await sharing.shareTextFile({ baseName: 'My data', format: 'json', content });
    },
    { isReadOnly: true },
  );
}
