import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type Query, useApiQuery } from './useApiQuery';

export type Group = Schemas['GroupNode'];

/** Every group that the user may see, with candidate counts. */
export function useGroups(): Query<Schemas['GroupList']> {
  return useApiQuery('/groups');
}

/** Creates a group, or changes the one with `groupId`. */
export function useSaveGroup(
  groupId: string | undefined,
): Mutation<Schemas['GroupCreation'], Schemas['GroupRecord']> {
  return useApiMutation(
    (api, body) =>
      groupId
        ? api.patch('/groups/{group_id}', { path: { group_id: groupId }, body })
        : api.post('/groups', { body }),
    { successMessage: groupId ? 'Group saved' : 'Group added', hasInlineError: true },
  );
}

export function useMoveGroup(): Mutation<
  { groupId: string; parentId: string | null },
  Schemas['GroupRecord']
> {
  return useApiMutation(
    (api, { groupId, parentId }) =>
      api.patch('/groups/{group_id}', { path: { group_id: groupId }, body: { parentId } }),
    { successMessage: 'Group moved' },
  );
}

export function useDeleteGroup(): Mutation<string> {
  return useApiMutation(
    (api, groupId) => api.delete('/groups/{group_id}', { path: { group_id: groupId } }),
    { successMessage: 'Group deleted' },
  );
}
