import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { object, string } from 'yup';

import type { Schemas } from '@/api/types';
import {
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { OccupationCredits } from '@/components/careers/OccupationCredits';
import { useDeletePlanStep, useSavePlanStep } from '@/hooks/api/usePlans';
import { useConfirm } from '@/hooks/useConfirm';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createTextSchema, MAX_LONG_TEXT_LENGTH } from '@/utils/validation';

import { DueDateField, getDefaultDueDate } from './DueDateField';

/** An existing step, or the suggested start of a new one. */
export type PlanStepDraft = Partial<Schemas['PlanStepDetail']>;

const stepSchema = object({
  title: createTextSchema('Say what the step is'),
  note: string().defined(),
  dueOn: string().nullable().defined(),
});

export function PlanStepForm({
  candidateId,
  draft,
}: {
  candidateId: string;
  draft: PlanStepDraft;
}): ReactElement {
  const currentTime = useCurrentTime();
  const { id, occupation, title = '', note = '', dueOn = getDefaultDueDate(currentTime) } = draft;
  const confirm = useConfirm();
  const saveStep = useSavePlanStep(candidateId, id);
  const deleteStep = useDeletePlanStep();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: yupResolver(stepSchema),
    defaultValues: { title, note, dueOn },
  });
  const dueDateField = useController({ control, name: 'dueOn' }).field;
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(values =>
    saveStep.mutate(
      { ...values, occupationId: occupation?.id },
      { onSuccess: () => leaveScreen() },
    ),
  );

  async function confirmDeletion(stepId: string): Promise<void> {
    const message = `“${title}” will be removed from the plan.`;
    if (
      await confirm({
        title: 'Delete this step?',
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      deleteStep.mutate(stepId, { onSuccess: () => leaveScreen() });
    }
  }

  const deleteButton = id && (
    <IconButton
      icon="trash-can-outline"
      label="Delete step"
      isDisabled={deleteStep.isPending}
      onPress={() => confirmDeletion(id)}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={id ? 'Edit step' : 'New step'}
          backKind="close"
          actions={deleteButton}
        />
      }
      footer={
        <Button
          label={id ? 'Save step' : 'Add to plan'}
          isBusy={saveStep.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <ErrorBanner error={saveStep.error} />
        {occupation && <Banner icon="briefcase-outline" message={`Career: ${occupation.title}`} />}
        <FormTextField
          control={control}
          name="title"
          label="Step"
          placeholder="For example, visit an open day"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('note')}
        />
        <FormTextField
          control={control}
          name="note"
          label="Notes (optional)"
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
        />
        <DueDateField value={dueDateField.value} onChange={dueDateField.onChange} />
        <OccupationCredits occupations={occupation ? [occupation] : []} />
      </ScrollBody>
    </Screen>
  );
}
