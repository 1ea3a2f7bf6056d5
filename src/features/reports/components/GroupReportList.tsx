import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { EmptyState, IconCircle, ListRow, PagedList, ProgressBar } from '@/components';
import type { PagedQuery } from '@/hooks/api/useApiQuery';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { calculateRatio, formatNumber } from '@/utils/text';

import { type AssessmentChoice, AssessmentFilter } from './AssessmentFilter';

interface GroupReportListProps extends AssessmentChoice {
  query: PagedQuery<Schemas['GroupReportSummary']>;
}

export function GroupReportList({ query, ...choice }: GroupReportListProps): ReactElement {
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={group => group.groupId}
      header={<AssessmentFilter {...choice} />}
      empty={
        <EmptyState
          icon="account-group-outline"
          title="No group has results"
          message="The candidates who finished are in no group. Add them to one to see its report."
          action={{ label: 'Open groups', onPress: () => openTab('Groups') }}
        />
      }
      renderRow={({
        groupId,
        assessmentId,
        groupName,
        parentName,
        completedCount,
        assignedCount,
      }) => (
        <ListRow
          title={groupName}
          subtitle={[
            parentName,
            `${formatNumber(completedCount)} of ${formatNumber(assignedCount)} finished`,
          ]
            .filter(Boolean)
            .join(' · ')}
          leading={<IconCircle icon="account-group-outline" />}
          onPress={() => navigation.navigate('GroupReport', { groupId, assessmentId })}
        >
          <ProgressBar label="Completion" ratio={calculateRatio(completedCount, assignedCount)} />
        </ListRow>
      )}
    />
  );
}
