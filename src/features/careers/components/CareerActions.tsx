import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button, EqualRow } from '@/components';
import { useSetCareerChoice } from '@/hooks/api/useCareers';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useViewedCandidate } from '@/hooks/useViewedCandidate';

interface CareerActionsProps {
  career: Schemas['CareerDetail'];
  candidateId: string;
}

/** A candidate saves or dismisses a career, then plans a step. A mentor only plans. */
export function CareerActions({ career, candidateId }: CareerActionsProps): ReactElement {
  const navigation = useStackNavigation();
  const { isOwn } = useViewedCandidate(candidateId);
  const setChoice = useSetCareerChoice();

  function getChoiceProps(choice: Schemas['CareerChoiceKind'] | null): {
    isBusy: boolean;
    onPress(): void;
  } {
    return {
      isBusy: setChoice.isPending && setChoice.variables.choice === choice,
      onPress: () => setChoice.mutate({ career, choice }),
    };
  }

  const planButton = (
    <Button
      label="Plan a step"
      onPress={() =>
        navigation.navigate('PlanStepForm', {
          candidateId,
          source: { kind: 'career', occupationId: career.id },
        })
      }
    />
  );
  if (!isOwn) {
    return planButton;
  }
  if (career.choice === 'dismissed') {
    return (
      <Button label="Show in my matches again" variant="secondary" {...getChoiceProps(null)} />
    );
  }
  return career.choice === 'saved' ? (
    <EqualRow>
      <Button label="Unsave" icon="bookmark" variant="secondary" {...getChoiceProps(null)} />
      {planButton}
    </EqualRow>
  ) : (
    <EqualRow>
      <Button label="Not for me" variant="secondary" {...getChoiceProps('dismissed')} />
      <Button label="Save" icon="bookmark-outline" {...getChoiceProps('saved')} />
    </EqualRow>
  );
}
