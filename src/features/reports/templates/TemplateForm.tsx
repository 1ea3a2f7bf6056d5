import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { boolean, mixed, object } from 'yup';

import {
  Button,
  ErrorBanner,
  FormTextField,
  IconButton,
  ListCard,
  Screen,
  ScreenHeader,
  ScrollBody,
  SwitchRow,
} from '@/components';
import {
  type ReportTemplate,
  useDeleteReportTemplate,
  useSaveReportTemplate,
} from '@/hooks/api/useReportTemplates';
import { useConfirm } from '@/hooks/useConfirm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createTextSchema } from '@/utils/validation';

import { SectionEditor } from './SectionEditor';
import { TemplatePreview } from './TemplatePreview';
import { createSectionChoices, listIncludedSections, type SectionChoice } from './sections';

const templateSchema = object({
  name: createTextSchema('Enter a name'),
  isDefault: boolean().required(),
  choices: mixed<SectionChoice[]>()
    .required()
    .test('included', 'Choose at least one section', choices =>
      choices.some(choice => choice.isIncluded),
    ),
});

export function TemplateForm({ template }: { template: ReportTemplate }): ReactElement {
  const { id, name, isDefault, sections } = template;
  const confirm = useConfirm();
  const saveTemplate = useSaveReportTemplate(id);
  const deleteTemplate = useDeleteReportTemplate();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(templateSchema),
    defaultValues: { name, isDefault, choices: createSectionChoices(sections) },
  });
  const choices = useController({ control, name: 'choices' });
  const defaultField = useController({ control, name: 'isDefault' }).field;
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(values =>
    saveTemplate.mutate(
      {
        name: values.name,
        isDefault: values.isDefault,
        sections: listIncludedSections(values.choices),
      },
      { onSuccess: () => leaveScreen() },
    ),
  );

  async function confirmDeletion(templateId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message: isDefault
        ? 'Candidates will see the standard report instead.'
        : 'Results stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteTemplate.mutate(templateId, { onSuccess: () => leaveScreen() });
    }
  }

  const deleteButton = id && (
    <IconButton
      icon="trash-can-outline"
      label="Delete template"
      isDisabled={deleteTemplate.isPending}
      onPress={() => confirmDeletion(id)}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={id ? 'Edit template' : 'New template'}
          backKind="close"
          actions={deleteButton}
        />
      }
      footer={
        <>
          <ErrorBanner error={saveTemplate.error} />
          <Button label="Save template" isBusy={saveTemplate.isPending} onPress={submitForm} />
        </>
      }
    >
      <ScrollBody>
        <FormTextField
          control={control}
          name="name"
          label="Template name"
          placeholder="For example, Parents’ evening"
          enterKeyHint="done"
        />
        <ListCard>
          <SwitchRow
            title="Default template"
            subtitle="Candidates and mentors see it"
            value={defaultField.value}
            onChange={defaultField.onChange}
          />
        </ListCard>
        <SectionEditor
          choices={choices.field.value}
          error={choices.fieldState.error?.message}
          onChange={choices.field.onChange}
        />
        <TemplatePreview sections={listIncludedSections(choices.field.value)} />
      </ScrollBody>
    </Screen>
  );
}
