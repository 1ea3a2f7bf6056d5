import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { describeError } from '@/api/describeError';
import { SessionEndedError } from '@/api/errors';

import { useApi } from '../useSession';
import { useToast } from '../useToast';

export type Mutation<Variables = void, Data = void> = UseMutationResult<Data, Error, Variables>;

interface MutationOptions<Variables, Data> {
  successMessage?: string | ((data: Data, variables: Variables) => string);
  /** Set when the screen shows `error` itself. Otherwise a failure raises a toast. */
  hasInlineError?: boolean;
  /** Set when the request changes nothing on the server, such as an export or a preview. */
  isReadOnly?: boolean;
}

/** A write marks every cached read as stale, so no list can miss a change. */
export function useApiMutation<Variables = void, Data = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Data>,
  { successMessage, hasInlineError, isReadOnly }: MutationOptions<Variables, Data> = {},
): Mutation<Variables, Data> {
  const api = useApi();
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    onSuccess(data, variables) {
      if (successMessage) {
        toast.showSuccess(
          typeof successMessage === 'string' ? successMessage : successMessage(data, variables),
        );
      }
    },
    onError(error) {
      if (!hasInlineError && !(error instanceof SessionEndedError)) {
        toast.showError(describeError(error));
      }
    },
    // Also after a failure: a conflict or a lost response means that the cache is behind.
    onSettled() {
      if (!isReadOnly) {
        void queryClient.invalidateQueries();
      }
    },
  });
}
