import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Button,
  Column,
  EmptyState,
  HeroCard,
  ListCard,
  ProgressBar,
  QueryBody,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '@/components';
import { OccupationCredits } from '@/components/careers/OccupationCredits';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import { useActionPlan } from '@/hooks/api/usePlans';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useViewedCandidate } from '@/hooks/useViewedCandidate';
import type { PlanStepSource } from '@/types/navigation/careers';
import { formatCount } from '@/utils/text';

import { PlanStepRow } from '../components/PlanStepRow';

type Step = Schemas['PlanStepDetail'];

export function ActionPlanScreen(): ReactElement {
  const { candidateId, isOwn } = useViewedCandidate(useRouteParams<'ActionPlan'>()?.candidateId);
  const navigation = useStackNavigation();
  const query = useActionPlan(candidateId);
  const addAction = {
    label: 'Add a step',
    icon: 'plus',
    onPress: () => openForm({ kind: 'blank' }),
  } as const;

  function openForm(source: PlanStepSource): void {
    navigation.navigate('PlanStepForm', { candidateId, source });
  }

  function renderSteps(title: string, steps: Step[]): ReactElement | null {
    return steps.length === 0 ? null : (
      <Section title={title}>
        <ListCard>
          {steps.map(step => (
            <PlanStepRow
              key={step.id}
              step={step}
              canComplete={isOwn}
              onEdit={() => openForm({ kind: 'step', stepId: step.id })}
            />
          ))}
        </ListCard>
      </Section>
    );
  }

  function renderPlan({ candidateName, steps }: Schemas['ActionPlan']): ReactElement {
    if (steps.length === 0) {
      return (
        <EmptyState
          icon="format-list-checks"
          title="No steps yet"
          message="Add a small step here, or start one from a recommendation or a saved career."
          action={addAction}
        />
      );
    }
    const completedSteps = steps.filter(step => step.isCompleted);
    const openSteps = steps.filter(step => !step.isCompleted);
    return (
      <>
        <PlanProgress
          label={isOwn ? 'Your progress' : candidateName}
          completedCount={completedSteps.length}
          stepCount={steps.length}
        />
        {renderSteps('To do', openSteps)}
        {renderSteps('Done', completedSteps)}
        <OccupationCredits occupations={steps.flatMap(step => step.occupation ?? [])} />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Action plan" />}
      footer={!!getAccessibleData(query)?.steps.length && <Button {...addAction} />}
    >
      <QueryBody query={query}>{renderPlan}</QueryBody>
    </Screen>
  );
}

interface PlanProgressProps {
  label: string;
  completedCount: number;
  stepCount: number;
}

function PlanProgress({ label, completedCount, stepCount }: PlanProgressProps): ReactElement {
  return (
    <HeroCard>
      <Column>
        <Text variant="caption" color="onPrimary">
          {label}
        </Text>
        <Text variant="heading" color="onPrimary">
          {completedCount} of {formatCount(stepCount, 'step')} done
        </Text>
      </Column>
      <ProgressBar label="Steps done" ratio={completedCount / stepCount} color="onPrimary" />
    </HeroCard>
  );
}
