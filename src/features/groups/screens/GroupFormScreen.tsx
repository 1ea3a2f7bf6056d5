import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { object, string } from 'yup';

import {
  Button,
  ChoiceTiles,
  ErrorBanner,
  FormTextField,
  PickerField,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { GROUP_KINDS } from '@/components/groups/GroupIcon';
import { useGroups, useSaveGroup } from '@/hooks/api/useGroups';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { createTextSchema } from '@/utils/validation';

import { ParentSheet } from '../components/ParentSheet';

const KINDS = ['class', 'campus', 'department', 'other'] as const;
const KIND_OPTIONS = KINDS.map(value => ({ value, ...GROUP_KINDS[value] }));

const groupSchema = object({
  name: createTextSchema('Enter a name for the group'),
  kind: string().oneOf(KINDS).required(),
  parentId: string().nullable(),
});

export function GroupFormScreen(): ReactElement {
  const { groupId, parentId } = useRouteParams<'GroupForm'>() ?? {};
  const groups = useGroups().data?.items ?? [];
  const group = groups.find(({ id }) => id === groupId);
  const saveGroup = useSaveGroup(groupId);
  const [isChoosingParent, setIsChoosingParent] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(groupSchema),
    defaultValues: { name: group?.name ?? '', kind: group?.kind ?? 'class', parentId },
  });
  const kindField = useController({ control, name: 'kind' }).field;
  const parentField = useController({ control, name: 'parentId' }).field;
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(values =>
    saveGroup.mutate(values, { onSuccess: () => leaveScreen() }),
  );

  return (
    <Screen
      header={<ScreenHeader title={groupId ? 'Rename group' : 'New group'} backKind="close" />}
      footer={
        <Button
          label={groupId ? 'Save' : 'Add group'}
          isBusy={saveGroup.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Class 1"
          autoCapitalize="words"
          autoFocus
          enterKeyHint="done"
        />
        <ErrorBanner error={saveGroup.error} />
        <ChoiceTiles
          label="Type"
          options={KIND_OPTIONS}
          value={kindField.value}
          onChange={kindField.onChange}
        />
        {!groupId && (
          <PickerField
            label="Inside"
            icon="file-tree-outline"
            valueText={
              parentField.value
                ? groups.find(({ id }) => id === parentField.value)?.name
                : 'Top level'
            }
            onPress={() => setIsChoosingParent(true)}
          />
        )}
      </ScrollBody>
      {isChoosingParent && (
        <ParentSheet
          title="Add the group inside"
          parentId={parentField.value ?? null}
          onSelect={parentField.onChange}
          onClose={() => setIsChoosingParent(false)}
        />
      )}
    </Screen>
  );
}
