import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Card, EmptyState, IconCircle, ListCard, ListRow, PagedList, Section } from '@/components';
import { PersonHeading } from '@/components/mentoring/PersonHeading';
import { describeSessionHistory } from '@/components/mentoring/connectionText';
import { ResultRow } from '@/components/reports/ResultRow';
import type { PagedQuery } from '@/hooks/api/useApiQuery';
import type { MentorConnection } from '@/hooks/api/useMentorConnections';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/utils/dates';

interface MenteeOverviewProps {
  connection: MentorConnection;
  resultsQuery: PagedQuery<Schemas['ResultSummary']>;
}

export function MenteeOverview({ connection, resultsQuery }: MenteeOverviewProps): ReactElement {
  const { id: candidateId, fullName } = connection.candidate;
  const navigation = useStackNavigation();
  return (
    <PagedList
      query={resultsQuery}
      items={resultsQuery.data}
      getKey={result => result.attemptId}
      renderRow={result => <ResultRow result={result} />}
      header={
        <>
          <Card>
            <PersonHeading
              fullName={fullName}
              caption={`Connected since ${formatDate(connection.connectedAt)}`}
            />
          </Card>
          <ListCard>
            <ListRow
              title="Action plan"
              subtitle="Follow their steps and add your own"
              leading={<IconCircle icon="format-list-checks" tone="success" />}
              onPress={() => navigation.navigate('ActionPlan', { candidateId })}
            />
            <ListRow
              title="Saved careers"
              subtitle="What they are considering"
              leading={<IconCircle icon="bookmark-outline" tone="accent" />}
              onPress={() => navigation.navigate('SavedCareers', { candidateId })}
            />
            <ListRow
              title="Sessions and notes"
              subtitle={describeSessionHistory(connection)}
              leading={<IconCircle icon="calendar-month-outline" />}
              onPress={() =>
                navigation.navigate('MentorSessionList', { connectionId: connection.id })
              }
            />
          </ListCard>
          <Section title="Results" />
        </>
      }
      empty={
        <EmptyState
          icon="chart-box-outline"
          title="No results yet."
          message="Results appear here as soon as this candidate finishes an assessment."
        />
      }
    />
  );
}
