import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EqualRow, FormTextField, Section } from '@/components';
import type { OperatorAssessment, ScaleDefinition } from '@/hooks/api/useOperatorAssessments';
import { useRouteParams } from '@/hooks/useRouteParams';

import { AssessmentLoader } from '../components/AssessmentLoader';
import { EditorScreen } from '../components/EditorScreen';
import { putScale, removeScale } from '../definitionEdits';
import { scaleSchema } from '../formSchemas';
import { BANDS } from '../labels';
import { useDraftContent } from '../useDraftContent';

const NEW_SCALE: ScaleDefinition = {
  key: '',
  name: '',
  description: '',
  minScore: 1,
  maxScore: 5,
  recommendations: { low: '', middle: '', high: '' },
};

export function ScaleEditorScreen(): ReactElement {
  const { assessmentId, scaleIndex } = useRouteParams<'ScaleEditor'>();
  return (
    <AssessmentLoader title="Scale" assessmentId={assessmentId}>
      {assessment => <ScaleForm assessment={assessment} scaleIndex={scaleIndex} />}
    </AssessmentLoader>
  );
}

function ScaleForm({
  assessment,
  scaleIndex,
}: {
  assessment: OperatorAssessment;
  scaleIndex: number;
}): ReactElement {
  const { definition } = assessment;
  const savedScale = definition.scales[scaleIndex];
  const scale = savedScale ?? NEW_SCALE;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(scaleSchema),
    context: {
      otherKeys: definition.scales.map(({ key }) => key).filter(key => key !== scale.key),
    },
    defaultValues: { ...scale, minScore: String(scale.minScore), maxScore: String(scale.maxScore) },
  });
  const { saveContent, isSaving } = useDraftContent(assessment, formState.isDirty);
  const submitForm = handleSubmit(({ minScore, maxScore, ...texts }) =>
    saveContent(
      putScale(definition, scaleIndex, {
        ...texts,
        minScore: Number(minScore),
        maxScore: Number(maxScore),
      }),
    ),
  );
  const deletion = savedScale && {
    label: 'Delete this scale',
    message: 'Its questions are deleted with it.',
    onConfirm: () => saveContent(removeScale(definition, savedScale.key)),
  };

  return (
    <EditorScreen
      title={savedScale ? 'Edit scale' : 'New scale'}
      isSaving={isSaving}
      onSave={submitForm}
      deletion={deletion}
    >
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField
        control={control}
        name="key"
        label="Key"
        hint="A short name for files, such as teamwork. Candidates do not see it."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="description" label="What it measures" multiline />
      <EqualRow>
        <FormTextField
          control={control}
          name="minScore"
          label="Lowest score"
          keyboardType="numbers-and-punctuation"
        />
        <FormTextField
          control={control}
          name="maxScore"
          label="Highest score"
          keyboardType="numbers-and-punctuation"
        />
      </EqualRow>
      <Section title="Recommendations">
        {BANDS.map(band => (
          <FormTextField
            key={band}
            control={control}
            name={`recommendations.${band}`}
            label={`For a ${band} score`}
            multiline
          />
        ))}
      </Section>
    </EditorScreen>
  );
}
