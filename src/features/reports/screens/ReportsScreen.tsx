import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChips, ListSkeleton, QueryBody, Screen, TabHeader } from '@/components';
import { useReportedAssessments } from '@/hooks/api/useReports';
import { spacing } from '@/theme/tokens';

import { GroupReportList } from '../components/GroupReportList';
import { IndividualResultList } from '../components/IndividualResultList';
import { NoResults } from '../components/NoResults';
import { TemplateList } from '../templates/TemplateList';

const VIEWS = [
  { value: 'groups', label: 'Groups' },
  { value: 'individuals', label: 'Individuals' },
  { value: 'templates', label: 'Templates' },
] as const;

export function ReportsScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('groups');
  const [selectedId, setSelectedId] = useState<string>();
  const query = useReportedAssessments();

  function renderReports(): ReactElement {
    const assessments = query.data ?? [];
    const assessment = assessments.find(({ id }) => id === selectedId) ?? assessments[0];
    const List = view === 'groups' ? GroupReportList : IndividualResultList;
    return assessment ? (
      <List
        assessments={assessments}
        assessmentId={assessment.id}
        onChangeAssessment={setSelectedId}
      />
    ) : (
      <QueryBody query={query} skeleton={<ListSkeleton />}>
        {() => <NoResults />}
      </QueryBody>
    );
  }

  return (
    <Screen header={<TabHeader title="Reports" />}>
      <View style={styles.views}>
        <FilterChips options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'templates' ? <TemplateList /> : renderReports()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
