import type { Schemas } from '@/api/types';
import { formatCount } from '@/utils/text';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';
import { useConfirm } from '../useConfirm';

export type MentorConnection = Schemas['ActiveConnection'];

export function useMentorConnections(filter: {
  mentorId?: string;
  search?: string;
}): PagedQuery<MentorConnection> {
  return useApiPages('/connections', {
    query: filter,
    keepsPreviousData: true,
    liveEvents: ['notification.created'],
  });
}

export function useMentorConnection(connectionId: string): Query<MentorConnection> {
  return useApiQuery('/connections/{connection_id}', {
    path: { connection_id: connectionId },
    liveEvents: ['notification.created'],
  });
}

export function useAssignMentor(): Mutation<
  Schemas['MentorAssignment'],
  Schemas['MentorAssignmentResult']
> {
  return useApiMutation((api, body) => api.post('/connections', { body }), {
    successMessage: ({ connectedCount }) =>
      connectedCount > 0
        ? `${formatCount(connectedCount, 'candidate')} connected`
        : 'Already connected to this mentor',
  });
}

/** Returns a function that asks for confirmation, then ends the connection. */
export function useEndConnection(
  onEnded?: () => void,
): (connectionId: string, fullName: string) => Promise<void> {
  const confirm = useConfirm();
  const { mutate } = useApiMutation(
    (api, connectionId: string) =>
      api.post('/connections/{connection_id}/end', { path: { connection_id: connectionId } }),
    { successMessage: 'Connection ended' },
  );
  return async (connectionId, fullName) => {
    const isConfirmed = await confirm({
      title: `End the connection with ${fullName}?`,
      message:
        'Requests and sessions are cancelled, messages stop, and results are no longer shared with the mentor.',
      confirmLabel: 'End connection',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(connectionId, { onSuccess: () => onEnded?.() });
    }
  };
}
