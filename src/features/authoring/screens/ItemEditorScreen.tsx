import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ChoiceTiles, FormTextField, ListCard } from '@/components';
import { FormSelectField } from '@/components/forms/FormSelectField';
import type { OperatorAssessment } from '@/hooks/api/useOperatorAssessments';
import { useRouteParams } from '@/hooks/useRouteParams';

import { AssessmentLoader } from '../components/AssessmentLoader';
import { EditorScreen } from '../components/EditorScreen';
import { FormSwitchRow } from '../components/FormSwitchRow';
import { OptionFields } from '../components/OptionFields';
import { insertItem, removeItem } from '../definitionEdits';
import { ITEM_TYPES, itemSchema } from '../formSchemas';
import { createItemFormValues, parseItemFormValues } from '../itemFormValues';
import { ITEM_TYPE_LABELS } from '../labels';
import { useDraftContent } from '../useDraftContent';

const TYPE_OPTIONS = ITEM_TYPES.map(value => ({ value, label: ITEM_TYPE_LABELS[value] }));

export function ItemEditorScreen(): ReactElement {
  const { assessmentId, itemIndex } = useRouteParams<'ItemEditor'>();
  return (
    <AssessmentLoader title="Question" assessmentId={assessmentId}>
      {assessment => <ItemForm assessment={assessment} itemIndex={itemIndex} />}
    </AssessmentLoader>
  );
}

function ItemForm({
  assessment,
  itemIndex,
}: {
  assessment: OperatorAssessment;
  itemIndex: number;
}): ReactElement {
  const { definition } = assessment;
  const savedItem = definition.items[itemIndex];
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(itemSchema),
    defaultValues: createItemFormValues(definition, itemIndex),
  });
  const typeField = useController({ control, name: 'type' }).field;
  const { saveContent, isSaving } = useDraftContent(assessment, formState.isDirty);
  const otherContent = removeItem(definition, itemIndex);
  const submitForm = handleSubmit(values =>
    saveContent(
      insertItem(
        otherContent,
        Number(values.itemNumber) - 1,
        parseItemFormValues(values, savedItem),
      ),
    ),
  );
  const deletion = savedItem && {
    label: 'Delete this question',
    message: 'The questions after it move up by one.',
    onConfirm: () => saveContent(otherContent),
  };

  return (
    <EditorScreen
      title={savedItem ? `Question ${itemIndex + 1}` : 'New question'}
      isSaving={isSaving}
      onSave={submitForm}
      deletion={deletion}
    >
      <FormTextField control={control} name="text" label="Question" multiline />
      <ChoiceTiles
        label="Type of answer"
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {typeField.value === 'likert5' ? (
        <ListCard>
          <FormSwitchRow
            control={control}
            name="isReversed"
            title="Reversed"
            subtitle={`“${definition.likertLabels[0]}” scores 5 instead of 1`}
          />
        </ListCard>
      ) : (
        <OptionFields control={control} isMultiple={typeField.value === 'multi'} />
      )}
      <FormSelectField
        control={control}
        name="scaleKey"
        label="Scale"
        options={definition.scales.map(({ key, name, minScore, maxScore }) => ({
          value: key,
          label: `${name} (${minScore} to ${maxScore})`,
        }))}
      />
      <FormTextField
        control={control}
        name="itemNumber"
        label="Position"
        hint="Change this number to move the question"
        inputMode="numeric"
      />
    </EditorScreen>
  );
}
