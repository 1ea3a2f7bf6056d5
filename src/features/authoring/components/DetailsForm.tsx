import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField, ListCard, Section, Text } from '@/components';
import { FormSelectField } from '@/components/forms/FormSelectField';
import type {
  AssessmentDefinition,
  AssessmentMutation,
  OperatorAssessment,
} from '@/hooks/api/useOperatorAssessments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { EditorScreen } from './EditorScreen';
import { FormSwitchRow } from './FormSwitchRow';
import { detailsSchema } from '../formSchemas';
import { useCurrencyOptions } from '../useCurrencyOptions';

interface DetailsFormProps {
  title: string;
  definition: AssessmentDefinition;
  saveDefinition: AssessmentMutation<AssessmentDefinition>;
  onSaved(assessment: OperatorAssessment): void;
}

export function DetailsForm({
  title,
  definition,
  saveDefinition,
  onSaved,
}: DetailsFormProps): ReactElement {
  const { scales, items, ...details } = definition;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(detailsSchema),
    defaultValues: { ...details, durationMin: String(details.durationMin) },
  });
  const currencyOptions = useCurrencyOptions(details.currency);
  // Prices are stored in minor units, so another currency would change their value.
  const hasPrices = details.wholesaleCost > 0 || details.yearlyPrice !== null;
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(values =>
    saveDefinition.mutate(
      { ...details, ...values, durationMin: Number(values.durationMin), scales, items },
      { onSuccess: assessment => leaveScreen(() => onSaved(assessment)) },
    ),
  );

  return (
    <EditorScreen title={title} isSaving={saveDefinition.isPending} onSave={submitForm}>
      <FormTextField control={control} name="title" label="Title" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="category"
        label="Category"
        hint="Such as Interests, Personality, Values, Readiness or Aptitude"
      />
      <FormTextField control={control} name="description" label="Description" multiline />
      <FormTextField control={control} name="durationMin" label="Minutes" inputMode="numeric" />
      {!hasPrices && (
        <FormSelectField
          control={control}
          name="currency"
          label="Currency"
          hint="For your prices. Each institution sees them converted to its own."
          options={currencyOptions}
        />
      )}
      <ListCard>
        <FormSwitchRow
          control={control}
          name="isTimed"
          title="Timed"
          subtitle="Counts down and submits when time is up"
        />
        <FormSwitchRow
          control={control}
          name="hasTotalScore"
          title="Total score"
          subtitle="For skills, not for interests or personality"
        />
      </ListCard>
      <FormTextField
        control={control}
        name="itemPrompt"
        label="Line above each question (optional)"
        placeholder="How much would you enjoy this?"
      />
      <Section title="Answers for rating questions">
        {details.likertLabels.map((_, index) => (
          <FormTextField
            key={index}
            control={control}
            name={`likertLabels.${index}`}
            label={`Rating ${index + 1}`}
            isLabelHidden
            leading={
              <Text variant="label" color="muted" isTabular>
                {index + 1}
              </Text>
            }
          />
        ))}
      </Section>
    </EditorScreen>
  );
}
