import { useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { UploadFile } from '@/types/files';

import { type Mutation, useApiMutation } from './useApiMutation';
import type { Query } from './useApiQuery';
import { useApi } from '../useSession';

type StatementImport = Schemas['StatementImport'];

export interface Statement {
  file: UploadFile;
  currency: string;
}

function uploadStatement(
  api: ApiClient,
  { file, currency }: Statement,
  dryRun: boolean,
): Promise<StatementImport> {
  return api.post('/operator/statement-imports', { query: { currency, dryRun }, form: { file } });
}

/** Uploads once, and is dropped on unmount because the file behind a URI can change. */
export function useStatementPreview(statement: Statement): Query<StatementImport> {
  const api = useApi();
  return useQuery({
    queryKey: ['statementPreview', statement.file.uri, statement.currency],
    queryFn: () => uploadStatement(api, statement, true),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useImportStatement(statement: Statement): Mutation<void, StatementImport> {
  return useApiMutation(api => uploadStatement(api, statement, false));
}
