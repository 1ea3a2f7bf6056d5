import type { Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, type Query, useApiPages, useApiQuery } from './useApiQuery';

export type ThreadReport = Schemas['ThreadReportDetail'];

export function useThreadReports(): PagedQuery<ThreadReport> {
  return useApiPages('/thread-reports', { liveEvents: ['notification.created'] });
}

export function useThreadReport(reportId: string): Query<ThreadReport> {
  return useApiQuery('/thread-reports/{report_id}', { path: { report_id: reportId } });
}

export function useReportedMessages(reportId: string): PagedQuery<Schemas['ThreadMessage']> {
  return useApiPages('/thread-reports/{report_id}/messages', { path: { report_id: reportId } });
}

export function useUpholdReport(reportId: string): Mutation {
  return useApiMutation(
    api => api.post('/thread-reports/{report_id}/uphold', { path: { report_id: reportId } }),
    { successMessage: 'Contact stays blocked' },
  );
}

export function useRestoreConnection(reportId: string): Mutation {
  return useApiMutation(
    api => api.post('/thread-reports/{report_id}/restore', { path: { report_id: reportId } }),
    { successMessage: 'Contact restored' },
  );
}
