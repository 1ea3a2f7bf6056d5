import type { ReactElement } from 'react';

import { FormLoader } from '@/components/forms/FormLoader';
import { useCareer } from '@/hooks/api/useCareers';
import { useActionPlan } from '@/hooks/api/usePlans';
import { useResult } from '@/hooks/api/useReports';
import { useRouteParams } from '@/hooks/useRouteParams';
import type { PlanStepSource } from '@/types/navigation/careers';

import { type PlanStepDraft, PlanStepForm } from '../components/PlanStepForm';

type LoaderProps<Kind> = Extract<PlanStepSource, { kind: Kind }> & {
  candidateId: string;
  renderForm(draft: PlanStepDraft): ReactElement;
};

export function PlanStepFormScreen(): ReactElement {
  const { candidateId, source } = useRouteParams<'PlanStepForm'>();

  function renderForm(draft: PlanStepDraft): ReactElement {
    return <PlanStepForm candidateId={candidateId} draft={draft} />;
  }

  const loaderProps = { candidateId, renderForm };
  switch (source.kind) {
    case 'blank':
      return renderForm({});
    case 'step':
      return <StepLoader {...source} {...loaderProps} />;
    case 'career':
      return <CareerLoader {...source} {...loaderProps} />;
    case 'recommendation':
      return <RecommendationLoader {...source} {...loaderProps} />;
  }
}

function StepLoader({ candidateId, stepId, renderForm }: LoaderProps<'step'>): ReactElement {
  return (
    <FormLoader
      title="Edit step"
      query={useActionPlan(candidateId)}
      createDraft={({ steps }) => steps.find(({ id }) => id === stepId)}
    >
      {renderForm}
    </FormLoader>
  );
}

function CareerLoader({
  candidateId,
  occupationId,
  renderForm,
}: LoaderProps<'career'>): ReactElement {
  return (
    <FormLoader
      title="New step"
      query={useCareer({ candidateId, occupationId })}
      createDraft={occupation => ({
        occupation,
        title: 'Talk to someone who does this job',
        note: 'Ask what a normal day is like, and which subjects and training it needs.',
      })}
    >
      {renderForm}
    </FormLoader>
  );
}

function RecommendationLoader({
  attemptId,
  scaleKey,
  renderForm,
}: LoaderProps<'recommendation'>): ReactElement {
  return (
    <FormLoader
      title="New step"
      query={useResult(attemptId)}
      createDraft={({ scales }) => {
        const scale = scales.find(({ key }) => key === scaleKey);
        return scale && { title: `Try the advice for ${scale.name}`, note: scale.recommendation };
      }}
    >
      {renderForm}
    </FormLoader>
  );
}
