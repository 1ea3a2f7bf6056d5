import type { ReactElement } from 'react';

import { FormLoader } from '@/components/forms/FormLoader';
import { type OperatorAssessment, useOperatorAssessment } from '@/hooks/api/useOperatorAssessments';

interface AssessmentLoaderProps {
  title: string;
  assessmentId: string;
  children(assessment: OperatorAssessment): ReactElement;
}

export function AssessmentLoader({
  title,
  assessmentId,
  children,
}: AssessmentLoaderProps): ReactElement {
  const query = useOperatorAssessment(assessmentId);
  return (
    <FormLoader title={title} query={query} createDraft={assessment => assessment}>
      {children}
    </FormLoader>
  );
}
