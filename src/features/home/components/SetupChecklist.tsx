import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { IconCircle, type IconName, ListCard, ListRow, ProgressBar, Section } from '@/components';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { findNextSetupStep } from '../findNextSetupStep';

type StepName = Schemas['SetupStepName'];

const STEP_CONTENT: Record<StepName, { title: string; hint: string; icon: IconName }> = {
  register: {
    title: 'Register your institution',
    hint: 'Name, country and currency',
    icon: 'office-building-outline',
  },
  brand: { title: 'Add your logo', hint: 'Candidates see it everywhere', icon: 'palette-outline' },
  subscribe: {
    title: 'Choose an assessment',
    hint: 'Subscribe and set your price',
    icon: 'view-grid-outline',
  },
  group: {
    title: 'Group your candidates',
    hint: 'Create a group and add people',
    icon: 'account-group-outline',
  },
  launch: {
    title: 'Launch an assignment',
    hint: 'Invitations go out by email',
    icon: 'rocket-launch-outline',
  },
  monitor: { title: 'Watch the first answers', hint: 'See who has started', icon: 'pulse' },
  analyze: {
    title: 'Read the first results',
    hint: 'For a person or a whole group',
    icon: 'chart-box-outline',
  },
  withdraw: {
    title: 'Collect your earnings',
    hint: 'Request your first payout',
    icon: 'wallet-outline',
  },
};

/** The onboarding steps, collapsed to the next one. It disappears once all are done. */
export function SetupChecklist({ steps }: { steps: Schemas['SetupStep'][] }): ReactElement | null {
  const stepActions = useStepActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const nextStep = findNextSetupStep(steps);
  if (!nextStep) {
    return null;
  }
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <Section
      title="Getting started"
      action={{
        label: isExpanded ? 'Show less' : 'Show all steps',
        onPress: () => setIsExpanded(!isExpanded),
      }}
    >
      <ListCard>
        <ListRow title={`${doneCount} of ${steps.length} steps done`}>
          <ProgressBar ratio={doneCount / steps.length} label="Steps done" color="success" />
        </ListRow>
        {(isExpanded ? steps : [nextStep]).map(({ name, isDone }) => (
          <ListRow
            key={name}
            title={STEP_CONTENT[name].title}
            subtitle={isDone ? 'Done' : STEP_CONTENT[name].hint}
            leading={
              isDone ? (
                <IconCircle icon="check" tone="success" />
              ) : (
                <IconCircle icon={STEP_CONTENT[name].icon} />
              )
            }
            onPress={stepActions[name]}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function useStepActions(): Record<StepName, () => void> {
  const { navigate } = useStackNavigation();
  const openTab = useOpenTab();
  return {
    register: () => navigate('InstitutionSettings'),
    brand: () => navigate('Branding'),
    subscribe: () => openTab('Catalog'),
    group: () => openTab('Groups'),
    launch: () => navigate('AssignmentBuilder'),
    monitor: () => navigate('LiveProgress'),
    analyze: () => openTab('Reports'),
    withdraw: () => openTab('Finance'),
  };
}
