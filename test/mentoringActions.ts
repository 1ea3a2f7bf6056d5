import type { ApiClient } from '@/api/client';
import { ACCOUNTS } from '@dev/testAccounts';

/** Returns the path parameters of the demo's connection between the candidate and the mentor. */
export async function findDemoConnection(api: ApiClient): Promise<{ connection_id: string }> {
  const query = { search: ACCOUNTS.candidate.fullName };
  const [connection] = (await api.get('/connections', { query })).items;
  if (!connection) {
    throw new Error('the demo candidate has no active connection');
  }
  return { connection_id: connection.id };
}
