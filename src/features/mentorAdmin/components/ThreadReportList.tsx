import type { ReactElement, ReactNode } from 'react';

import { EmptyState, IconCircle, ListRow, PagedList } from '@/components';
import { describeReportedPair, describeReporter } from '@/components/mentoring/reportText';
import { useThreadReports } from '@/hooks/api/useThreadReports';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function ThreadReportList({ header }: { header: ReactNode }): ReactElement {
  const navigation = useStackNavigation();
  const query = useThreadReports();
  return (
    <PagedList
      query={query}
      items={query.data}
      header={header}
      getKey={report => report.id}
      getSectionTitle={report => (report.status === 'open' ? 'To review' : 'Kept blocked')}
      renderRow={report => (
        <ListRow
          title={describeReportedPair(report)}
          subtitle={describeReporter(report)}
          leading={
            <IconCircle icon="flag-outline" tone={report.status === 'open' ? 'danger' : 'muted'} />
          }
          onPress={() => navigation.navigate('ThreadReport', { reportId: report.id })}
        />
      )}
      empty={
        <EmptyState
          icon="shield-check-outline"
          tone="success"
          title="Nothing reported"
          message="Conversations are private. You can read one only when a mentor or a candidate reports it."
        />
      }
    />
  );
}
