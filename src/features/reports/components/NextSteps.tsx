import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconCircle, ListCard, ListRow, ProgressBar, Section } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useViewedCandidate } from '@/hooks/useViewedCandidate';
import { formatCount } from '@/utils/text';

/** The candidate's ways into careers, which need an interest result, and into their plan. */
export function NextSteps({
  interestAttemptId,
  steps,
}: {
  interestAttemptId: string | undefined;
  steps: Schemas['PlanStepDetail'][];
}): ReactElement {
  const navigation = useStackNavigation();
  const { candidateId } = useViewedCandidate();
  const completedCount = steps.filter(step => step.isCompleted).length;
  return (
    <Section title="Your next steps">
      <ListCard>
        {interestAttemptId && (
          <ListRow
            title="Career matches"
            subtitle="Work that fits your interests"
            leading={<IconCircle icon="briefcase-search-outline" />}
            onPress={() =>
              navigation.navigate('CareerMatches', { candidateId, attemptId: interestAttemptId })
            }
          />
        )}
        {interestAttemptId && (
          <ListRow
            title="Saved careers"
            subtitle="Your shortlist"
            leading={<IconCircle icon="bookmark-outline" tone="accent" />}
            onPress={() => navigation.navigate('SavedCareers')}
          />
        )}
        <ListRow
          title="Action plan"
          subtitle={
            steps.length > 0
              ? `${completedCount} of ${formatCount(steps.length, 'step')} done`
              : 'Small steps, each with a date'
          }
          leading={<IconCircle icon="format-list-checks" tone="success" />}
          onPress={() => navigation.navigate('ActionPlan')}
        >
          {steps.length > 0 && (
            <ProgressBar label="Steps done" ratio={completedCount / steps.length} color="success" />
          )}
        </ListRow>
      </ListCard>
    </Section>
  );
}
