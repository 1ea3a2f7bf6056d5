import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChips, ListSkeleton, QueryBody, Screen, TabHeader } from '@/components';
import { useGroupReports, useReportedAssessments } from '@/hooks/api/useReports';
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
  const assessmentsQuery = useReportedAssessments();
  const groupsQuery = useGroupReports(selectedId);

  function renderReports(): ReactElement {
    const assessments = assessmentsQuery.data ?? [];
    const assessmentId = selectedId ?? groupsQuery.data?.[0]?.assessmentId ?? assessments[0]?.id;
    if (!assessmentId || assessments.length === 0) {
      return (
        <QueryBody query={assessmentsQuery} skeleton={<ListSkeleton />}>
          {() => <NoResults />}
        </QueryBody>
      );
    }
    const choice = { assessments, assessmentId, onChangeAssessment: setSelectedId };
    return view === 'groups' ? (
      <GroupReportList query={groupsQuery} {...choice} />
    ) : (
      <IndividualResultList {...choice} />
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
