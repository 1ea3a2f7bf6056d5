import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { AssessmentIcon, type Option, SelectField } from '@/components';

export interface AssessmentChoice {
  assessments: readonly Schemas['ReportedAssessment'][];
  assessmentId: string;
  onChangeAssessment(assessmentId: string): void;
}

export function createAssessmentOptions(
  assessments: AssessmentChoice['assessments'],
): Option<string>[] {
  return assessments.map(({ id, title, category }) => ({
    value: id,
    label: title,
    leading: <AssessmentIcon category={category} size={36} />,
  }));
}

export function AssessmentFilter({
  assessments,
  assessmentId,
  onChangeAssessment,
}: AssessmentChoice): ReactElement {
  return (
    <SelectField
      label="Assessment"
      isLabelHidden
      icon="clipboard-text-outline"
      options={createAssessmentOptions(assessments)}
      value={assessmentId}
      onChange={onChangeAssessment}
    />
  );
}
