import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Button, FormTextField, type TextFieldProps } from '@/components';
import type { Mutation } from '@/hooks/api/useApiMutation';
import { createTextSchema } from '@/utils/validation';

export const TRANSFER_REFERENCE_FIELD: TextFieldProps = {
  label: 'Transfer reference',
  hint: 'Send the money first, then enter the reference of that transfer.',
  autoCapitalize: 'characters',
  autoCorrect: false,
};

interface SingleFieldFormProps {
  field: TextFieldProps;
  submitLabel: string;
  isDestructive?: boolean;
  mutation: Mutation<string>;
  onSuccess(): void;
}

/** One required text and the button that sends it. */
export function SingleFieldForm({
  field,
  submitLabel,
  isDestructive,
  mutation,
  onSuccess,
}: SingleFieldFormProps): ReactElement {
  const schema = object({
    text: createTextSchema(`Enter the ${field.label.toLowerCase()}`, field.maxLength),
  });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { text: '' },
  });
  return (
    <>
      <FormTextField control={control} name="text" {...field} />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={mutation.isPending}
        onPress={handleSubmit(({ text }) => mutation.mutate(text, { onSuccess }))}
      />
    </>
  );
}
