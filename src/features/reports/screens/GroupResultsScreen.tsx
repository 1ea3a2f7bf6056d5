import type { ReactElement } from 'react';

import { Button, PagedList, Screen, ScreenHeader, Text } from '@/components';
import { ResultRow } from '@/components/reports/ResultRow';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import { useExportGroupResults, useGroupReport, useGroupResults } from '@/hooks/api/useReports';
import { useRouteParams } from '@/hooks/useRouteParams';
import { formatCount } from '@/utils/text';

import { NoResults } from '../components/NoResults';

export function GroupResultsScreen(): ReactElement {
  const ids = useRouteParams<'GroupResults'>();
  const query = useGroupResults(ids);
  const report = getAccessibleData(useGroupReport(ids));
  const exportResults = useExportGroupResults();
  return (
    <Screen
      header={<ScreenHeader title={`${report?.groupName ?? 'Group'} results`} />}
      footer={
        report && (
          <Button
            label="Export CSV"
            icon="file-delimited-outline"
            isBusy={exportResults.isPending}
            onPress={() => exportResults.mutate(report)}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={query.data}
        getKey={result => result.attemptId}
        renderRow={result => <ResultRow result={result} titleKind="candidate" />}
        header={
          report && (
            <Text variant="label" color="muted">
              {report.assessment.title} · {formatCount(report.resultCount, 'result')}
            </Text>
          )
        }
        empty={<NoResults groupId={ids.groupId} />}
      />
    </Screen>
  );
}
