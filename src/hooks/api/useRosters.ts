import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { UploadFile } from '@/types/files';
import { formatCount } from '@/utils/text';

import { type Mutation, useApiMutation } from './useApiMutation';

export type RosterImport = Schemas['RosterImport'];

interface RosterUpload {
  groupId: string;
  file: UploadFile;
}

export function usePreviewRoster(): Mutation<RosterUpload, RosterImport> {
  return useApiMutation((api, upload) => uploadRoster(api, upload, { dryRun: true }), {
    hasInlineError: true,
    isReadOnly: true,
  });
}

export function useImportRoster(): Mutation<RosterUpload, RosterImport> {
  return useApiMutation((api, upload) => uploadRoster(api, upload, { dryRun: false }), {
    successMessage: ({ candidates }) => `${formatCount(candidates.length, 'candidate')} added`,
  });
}

function uploadRoster(
  api: ApiClient,
  { groupId, file }: RosterUpload,
  query: { dryRun: boolean },
): Promise<RosterImport> {
  return api.post('/groups/{group_id}/roster-imports', {
    path: { group_id: groupId },
    query,
    form: { file },
  });
}
