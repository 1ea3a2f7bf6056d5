import type { ReactElement } from 'react';

import {
  type AssessmentDefinition,
  type OperatorAssessment,
  useCreateDraft,
  useSaveDraft,
} from '@/hooks/api/useOperatorAssessments';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { AssessmentLoader } from '../components/AssessmentLoader';
import { DetailsForm } from '../components/DetailsForm';

const EDIT_TITLE = 'Edit details';
const NEW_DEFINITION: AssessmentDefinition = {
  title: '',
  description: '',
  category: '',
  itemPrompt: '',
  likertLabels: ['Strongly disagree', 'Disagree', 'Not sure', 'Agree', 'Strongly agree'],
  durationMin: 10,
  isTimed: false,
  hasTotalScore: false,
  wholesaleCost: 0,
  yearlyPrice: null,
  currency: 'USD',
  scales: [],
  items: [],
};

export function AssessmentEditorScreen(): ReactElement {
  const assessmentId = useRouteParams<'AssessmentEditor'>()?.assessmentId;
  return assessmentId ? (
    <AssessmentLoader title={EDIT_TITLE} assessmentId={assessmentId}>
      {assessment => <DraftDetailsForm assessment={assessment} />}
    </AssessmentLoader>
  ) : (
    <NewAssessmentForm />
  );
}

function NewAssessmentForm(): ReactElement {
  const navigation = useStackNavigation();
  const createDraft = useCreateDraft();
  return (
    <DetailsForm
      title="New assessment"
      definition={NEW_DEFINITION}
      saveDefinition={createDraft}
      onSaved={({ id }) => navigation.replace('AssessmentOverview', { assessmentId: id })}
    />
  );
}

function DraftDetailsForm({ assessment }: { assessment: OperatorAssessment }): ReactElement {
  const navigation = useStackNavigation();
  const saveDraft = useSaveDraft(assessment);
  return (
    <DetailsForm
      title={EDIT_TITLE}
      definition={assessment.definition}
      saveDefinition={saveDraft}
      onSaved={() => navigation.goBack()}
    />
  );
}
