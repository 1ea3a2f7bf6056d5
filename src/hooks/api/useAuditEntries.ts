import type { Schemas } from '@/api/types';

import { type PagedQuery, useApiPages } from './useApiQuery';

export type AuditLogEntry = Schemas['AuditLogEntry'];
export type AuditCategory = Schemas['AuditCategory'];

export function useAuditEntries(category: AuditCategory | undefined): PagedQuery<AuditLogEntry> {
  return useApiPages('/audit-entries', { query: { category } });
}
