import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiRequest, Schemas } from '@/api/types';

import { type Mutation, useApiMutation } from './useApiMutation';
import {
  createQueryKey,
  type PagedQuery,
  type Query,
  useApiPages,
  useApiQuery,
} from './useApiQuery';
import { useServices } from '../useRuntime';
import { useApi } from '../useSession';

const PREFETCHED_RESULT_COUNT = 10;

export interface GroupReportIds {
  groupId: string;
  /** Defaults to the assessment with the most results in the group. */
  assessmentId?: string;
}

export function useResults(
  filter?: ApiRequest<'get', '/results'>['query'],
): PagedQuery<Schemas['ResultSummary']> {
  return useApiPages('/results', {
    query: filter,
    keepsPreviousData: true,
    liveEvents: ['notification.created'],
  });
}

export function useResult(attemptId: string): Query<Schemas['AttemptResult']> {
  return useApiQuery('/attempts/{attempt_id}/result', { path: { attempt_id: attemptId } });
}

/** Caches the newest reports, so that they open offline even if they were never opened. */
export function usePrefetchedResults(
  results: readonly Schemas['ResultSummary'][] | undefined,
): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const { attemptId } of results?.slice(0, PREFETCHED_RESULT_COUNT) ?? []) {
      const request = { path: { attempt_id: attemptId } };
      void queryClient.prefetchQuery({
        queryKey: createQueryKey('/attempts/{attempt_id}/result', request),
        queryFn: () => api.get('/attempts/{attempt_id}/result', request),
        staleTime: Infinity,
      });
    }
  }, [api, queryClient, results]);
}

export function useReportedAssessments(
  groupId?: string,
): PagedQuery<Schemas['ReportedAssessment']> {
  return useApiPages('/reported-assessments', { query: { groupId, limit: 100 } });
}

/** `assessmentId` defaults to the assessment with the most results. */
export function useGroupReports(
  assessmentId: string | undefined,
): PagedQuery<Schemas['GroupReportSummary']> {
  return useApiPages('/group-reports', { query: { assessmentId } });
}

export function useGroupReport({
  groupId,
  assessmentId,
}: GroupReportIds): Query<Schemas['GroupReport']> {
  return useApiQuery('/groups/{group_id}/report', {
    path: { group_id: groupId },
    query: { assessmentId },
  });
}

export function useGroupResults({
  groupId,
  assessmentId,
}: GroupReportIds): PagedQuery<Schemas['ResultSummary']> {
  return useApiPages('/groups/{group_id}/results', {
    path: { group_id: groupId },
    query: { assessmentId },
  });
}

export function useExportGroupResults(): Mutation<Schemas['GroupReport']> {
  const { sharing } = useServices();
  return useApiMutation(async (api, { groupId, groupName, assessment }) => {
    const content = await api.get('/groups/{group_id}/results/export', {
      path: { group_id: groupId },
      query: { assessmentId: assessment.id },
    });
    await sharing.shareTextFile({
      baseName: `${groupName} ${assessment.title}`,
      format: 'csv',
      content,
    });
  });
}
